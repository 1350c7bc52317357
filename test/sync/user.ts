/** What a user does to notes in the simulation, entered in the ledger as it happens. */
import * as edits from '../../src/core/vault/edits';
import { content, field } from '../fakes/vault';
import { tokensIn, type Ledger } from './ledger';

const MOST_NOTES = 3;

const changesTo = (doc, name) =>
  doc.edits.flatMap(({ changes }) => changes).filter(({ of }) => of === `field:${name}`);

export function noteActions(dice, ledger: Ledger, createdIds: Set<string>) {
  const pick = (vault, isWanted) =>
    dice.pick(vault.docs().filter(({ id }) => vault.note(id) && isWanted(vault.note(id))));
  const isLive = (note) => note.deletedAt === null;

  async function create({ vault, index }) {
    const tokens = [ledger.token(), ledger.token()];
    const fields = [field('a', tokens[0]), field('b', tokens[1])];
    const note = content('Note', { templateId: ledger.family(), fields });
    // Known before the commit, because a crash can swallow its answer.
    const { commit } = vault;
    const recording = Object.create(vault, {
      commit: {
        value: (ids, build) =>
          commit.call(vault, ids, (author) => build(author).filter((d) => createdIds.add(d.id))),
      },
    });
    ledger.noteSaved(index, vault.doc(await edits.create(recording, 'note', note)), tokens);
  }

  async function edit(device) {
    const { vault, index } = device;
    const doc = pick(vault, isLive);
    if (!doc) return create(device);
    const note = vault.note(doc.id);
    const name = dice.pick(['a', 'b', 'c']);
    const others = note.fields.filter(({ id }) => id !== name);
    const tokens = dice.below(6) === 0 ? [] : [ledger.token()];
    ledger.release(tokensIn(changesTo(doc, name)));
    const fields = [...others, ...tokens.map((token) => field(name, token))];
    ledger.noteSaved(index, vault.doc(await edits.save(vault, doc, { ...note, fields })), tokens);
  }

  async function trash({ vault, clock }) {
    const doc = pick(vault, isLive);
    if (!doc) return;
    ledger.deleting(doc, clock.now());
    await edits.moveToTrash(vault, [doc.id]);
  }

  async function restore({ vault }) {
    const doc = pick(vault, (note) => !isLive(note));
    if (doc) await edits.restore(vault, [doc.id]);
  }

  async function purge(device) {
    const { vault, index } = device;
    if (dice.below(2)) await trash(device);
    const doc = pick(vault, (note) => !isLive(note));
    if (!doc) return;
    ledger.purging(doc);
    await edits.deleteForever(vault, [doc.id]);
    ledger.removed(index, doc.id);
  }

  async function erase({ vault, index }) {
    const doc = pick(vault, () => true);
    if (!doc) return;
    const shown = tokensIn(vault.note(doc.id));
    const history = tokensIn(doc).filter((token) => !shown.includes(token));
    ledger.release(history);
    await edits.eraseHistory(vault, [doc.id]);
    ledger.removed(index, doc.id, history);
  }

  const add = (device) => (device.vault.summaries.size < MOST_NOTES ? create : edit)(device);
  return [add, add, edit, edit, edit, edit, edit, trash, restore, purge, erase];
}
