/** Sets of notes as bits, one per slot, so that one step of a loop handles 32 notes. */
export type NoteSet = Int32Array;

/** A set without its empty blocks: the index of a block, then its bits, in turn. */
export type Candidates = number[];

export const emptySet = (slots: number): NoteSet => new Int32Array((slots + 31) >> 5);

export function addSlot(set: NoteSet | number[], slot: number): void {
  (set[slot >> 5] as number) |= 1 << slot;
}

export function addAll(target: NoteSet, source: NoteSet): void {
  for (let block = source.length - 1; block >= 0; block--) {
    (target[block] as number) |= source[block] as number;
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

/** Those in the set, and the others. */
export function divide(candidates: Candidates, set: ArrayLike<number>): [Candidates, Candidates] {
  const inside: Candidates = [];
  const outside: Candidates = [];
  for (let at = 0, { length } = candidates; at < length; at += 2) {
    const block = candidates[at] as number;
    const bits = candidates[at + 1] as number;
    const shared = bits & (set[block] ?? 0);
    if (shared !== 0) inside.push(block, shared);
    if (shared !== bits) outside.push(block, bits ^ shared);
  }
  return [inside, outside];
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
