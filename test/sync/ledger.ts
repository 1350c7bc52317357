/**
 * What the simulation was promised. Every value written is a unique token, so the checks search
 * plain text and share no logic with the merge that they judge.
 */
import assert from 'node:assert/strict';

export const tokensIn = (value): string[] =>
  (typeof value === 'string' ? value : JSON.stringify(value)).match(/#\d+#/g) ?? [];

/** A note keeps this name, as its template id, when a purge moves it to another id. */
const familyOf = (doc) => /family-\d+/.exec(JSON.stringify(doc))?.[0];

const lastStamp = (doc) => doc.edits.at(-1).stamp;

export class Ledger {
  private count = 0;
  private readonly saved = new Map<string, { device; family; stamp }>();
  private readonly synced = new Set<string>();
  /** Superseded, erased or purged by someone who saw it. */
  private readonly released = new Set<string>();
  private readonly lostLocally = new Set<string>();
  private readonly lostRemotely = new Set<string>();
  private readonly damagedRows = new Set<string>();
  private readonly lastDeletion = new Map<string, number>();
  private readonly purges = new Map<string, unknown[]>();
  private readonly gone: { device; id; tokens?: string[] }[] = [];

  token = () => `#${++this.count}#`;
  family = () => `family-${++this.count}`;

  get syncedCount() {
    return this.synced.size;
  }

  noteSaved(device, doc, tokens) {
    const stamp = lastStamp(doc);
    for (const token of tokens) this.saved.set(token, { device, family: familyOf(doc), stamp });
  }

  release(tokens) {
    for (const token of tokens) this.released.add(token);
  }

  deleting(doc, now) {
    const family = familyOf(doc);
    const stamp = Math.max(now, lastStamp(doc) + 1, this.lastDeletion.get(family) ?? 0);
    this.lastDeletion.set(family, stamp);
  }

  purging(doc) {
    this.release(tokensIn(doc));
    this.purges.set(familyOf(doc), [...(this.purges.get(familyOf(doc)) ?? []), doc]);
  }

  /** Without tokens, the whole note was purged. */
  removed(device, id, tokens?) {
    this.gone.push({ device, id, tokens });
  }

  rowDamaged(doc) {
    this.damagedRows.add(doc.id);
    for (const token of tokensIn(doc)) this.lostLocally.add(token);
  }

  fileLost(tokens) {
    for (const token of tokens) this.lostRemotely.add(token);
  }

  reportedSynced(device) {
    for (const [token, saved] of this.saved) {
      if (saved.device === device && !this.lostLocally.has(token)) this.synced.add(token);
    }
  }

  /** A deletion beats older edits, so a purge may take those too without having seen them. */
  private isOwed(token) {
    const { family, stamp } = this.saved.get(token);
    const wentWithPurge = this.purges.has(family) && stamp <= this.lastDeletion.get(family);
    return !this.released.has(token) && !wentWithPurge;
  }

  checkDrive(holds: (token: string) => boolean) {
    for (const token of this.synced) {
      if (holds(token) || !this.isOwed(token)) continue;
      assert.fail(`${token} was reported as synced and is missing from Drive`);
    }
  }

  /** For one device at any time, or, without one, for the state that all have reached. */
  checkNothingReturned(docs, device?) {
    for (const { id, tokens, ...by } of this.gone) {
      if (this.damagedRows.has(id) || (device !== undefined && by.device !== device)) continue;
      const doc = docs.find((item) => item.id === id);
      const back = tokensIn(doc ?? '').filter((token) => tokens?.includes(token) ?? true);
      assert.deepEqual(back, [], `Erased or purged values came back in ${id}`);
    }
  }

  checkEnd(docs, createdIds: Set<string>) {
    const present = new Set(tokensIn(docs));
    for (const token of this.saved.keys()) {
      const hadNoSoundCopy =
        this.lostLocally.has(token) && (!this.synced.has(token) || this.lostRemotely.has(token));
      assert(present.has(token) || !this.isOwed(token) || hadNoSoundCopy, `${token} was lost`);
    }
    this.checkNothingReturned(docs);
    for (const doc of docs.filter(({ id, edits }) => edits.length > 0 && !createdIds.has(id))) {
      const missed = (purged) =>
        doc.edits.some(({ writer, stamp }) =>
          purged.edits.every((seen) => seen.writer !== writer || seen.stamp < stamp),
        );
      assert(this.purges.get(familyOf(doc))?.some(missed), 'A purged note came back unedited');
    }
  }
}
