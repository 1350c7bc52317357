/** Sets of notes as bits, one per slot, so that one step of a loop handles 32 notes. */
export type NoteSet = Int32Array;

/** A set without its empty blocks: the index of a block, then its bits, in turn. */
export type Candidates = number[];

export const emptySet = (slots: number): NoteSet => new Int32Array((slots + 31) >> 5);

export function addSlot(set: NoteSet | number[], slot: number): void {
  (set[slot >> 5] as number) |= 1 << slot;
}

export function addAll(target: NoteSet, source: Candidates): void {
  for (let at = source.length - 2; at >= 0; at -= 2) {
    (target[source[at] as number] as number) |= source[at + 1] as number;
  }
}

/** Highest block first, so that the notes saved last are met first. */
export function toCandidates(set: ArrayLike<number>): Candidates {
  const candidates: Candidates = [];
  for (let block = set.length - 1; block >= 0; block--) {
    if (set[block]) candidates.push(block, set[block] as number);
  }
  return candidates;
}

function filter(candidates: Candidates, set: ArrayLike<number>, flip: 0 | -1): Candidates {
  const kept: Candidates = [];
  for (let at = 0, size = 0, { length } = candidates; at < length; at += 2) {
    const block = candidates[at] as number;
    // A block past the end of the set reads as undefined, which counts as no bits.
    const bits = (candidates[at + 1] as number) & ((set[block] as number) ^ flip);
    if (bits === 0) continue;
    kept[size++] = block;
    kept[size++] = bits;
  }
  return kept;
}

export const within = (candidates: Candidates, set: ArrayLike<number>): Candidates =>
  filter(candidates, set, 0);

export const without = (candidates: Candidates, set: ArrayLike<number>): Candidates =>
  filter(candidates, set, -1);

export function intersects(candidates: Candidates, set: NoteSet | null): boolean {
  for (let at = 0; set && at < candidates.length; at += 2) {
    if ((candidates[at + 1] as number) & (set[candidates[at] as number] as number)) return true;
  }
  return false;
}

export function slotsOf(candidates: Candidates, limit: number): number[] {
  const slots: number[] = [];
  for (let at = 0; at < candidates.length && slots.length < limit; at += 2) {
    for (let bits = candidates[at + 1] as number; bits !== 0 && slots.length < limit;) {
      const bit = 31 - Math.clz32(bits);
      slots.push((candidates[at] as number) * 32 + bit);
      bits ^= 1 << bit;
    }
  }
  return slots;
}

export function sizeOf(candidates: Candidates): number {
  let size = 0;
  for (let at = 1; at < candidates.length; at += 2) {
    // Counts bits in parallel: in pairs, then nibbles, then bytes.
    let bits = candidates[at] as number;
    bits -= (bits >>> 1) & 0x55555555;
    bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
    size += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return size;
}
