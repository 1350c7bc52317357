/** The live notes in order. An edit moves only its own note, so a save costs the same at any size. */
import { compareText } from '../merge/versions';
import { normalize } from '../search/normalize';
import type { SortOrder } from '../settings';
import type { NoteSummary } from './summary';

type Compare = (a: NoteSummary, b: NoteSummary) => number;

/** With more changed notes than this, sorting afresh is quicker. */
const MOVED_LIMIT = 100;
const NUMBER_WIDTH = 12;
const NO_EXPIRY = '9999-99-99';

const titleKeys = new WeakMap<NoteSummary, string>();

/** Ignores case, accents and hamza forms, and puts 2 before 10. Intl.Collator is slow on phones. */
function titleKey(note: NoteSummary): string {
  let key = titleKeys.get(note);
  if (key === undefined) {
    key = normalize(note.title).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
    titleKeys.set(note, key);
  }
  return key;
}

const byUpdated: Compare = (a, b) => b.updatedAt - a.updatedAt;
const byTitle: Compare = (a, b) => compareText(titleKey(a), titleKey(b));
const byExpiry: Compare = (a, b) => compareText(a.expiry ?? NO_EXPIRY, b.expiry ?? NO_EXPIRY);

const pinnedFirst =
  (first: Compare, second: Compare): Compare =>
  (a, b) =>
    Number(b.pinned) - Number(a.pinned) || first(a, b) || second(a, b) || compareText(a.id, b.id);

const ORDERS: Record<SortOrder, Compare> = {
  updated: pinnedFirst(byUpdated, byTitle),
  title: pinnedFirst(byTitle, byUpdated),
  expiry: pinnedFirst(byExpiry, byUpdated),
};

const isLive = (note: NoteSummary | undefined): note is NoteSummary => note?.trashedAt === null;

function insert(notes: NoteSummary[], note: NoteSummary, compare: Compare): void {
  let [low, high] = [0, notes.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(notes[middle] ?? note, note) < 0) low = middle + 1;
    else high = middle;
  }
  notes.splice(low, 0, note);
}

export class NoteList {
  private current: { order: SortOrder; notes: NoteSummary[] } | undefined;

  constructor(private readonly summaries: ReadonlyMap<string, NoteSummary>) {}

  /** The same array until something changes. */
  sorted(order: SortOrder): readonly NoteSummary[] {
    if (this.current?.order !== order) {
      this.current = {
        order,
        notes: [...this.summaries.values()].filter(isLive).sort(ORDERS[order]),
      };
    }
    return this.current.notes;
  }

  /** The top of the list as it was last shown. */
  firstIds(count: number): string[] {
    return this.current?.notes.slice(0, count).map(({ id }) => id) ?? [];
  }

  refresh(ids: readonly string[]): void {
    if (!this.current || ids.length > MOVED_LIMIT) {
      this.current = undefined;
      return;
    }
    const { order } = this.current;
    const moved = new Set(ids);
    const notes = this.current.notes.filter((note) => !moved.has(note.id));
    for (const id of moved) {
      const note = this.summaries.get(id);
      if (isLive(note)) insert(notes, note, ORDERS[order]);
    }
    this.current = { order, notes };
  }
}
