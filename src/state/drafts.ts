/** What an editor holds. It is sealed to disk as it is typed, so it survives the app being killed. */
import { dequal } from 'dequal';
import { newShortId } from '../core/ids';
import type { Doc, DocKind } from '../core/merge/doc';
import type { NoteContent } from '../core/notes/note';
import { create, save } from '../core/vault/edits';
import type { Vault } from '../core/vault/vault';

const ENTRY = 'draft';
const KEEP_AFTER_MILLISECONDS = 200;

export interface Draft {
  readonly id: string;
  readonly kind: DocKind;
  /** The doc as the editor found it. Null for something new. */
  readonly opened: Doc | null;
  /** What the editor would lose nothing by going back to. */
  readonly initial: NoteContent;
  readonly content: NoteContent;
}

export type DraftStart = Pick<Draft, 'kind' | 'content'> &
  Partial<Pick<Draft, 'opened' | 'initial'>>;

export const isDirty = (draft: Draft): boolean => !dequal(draft.initial, draft.content);

export class Drafts {
  private readonly drafts = new Map<string, Draft>();
  /** The draft that is, or is about to be, on disk. */
  private keptId: string | undefined;
  private cancelWrite: (() => void) | undefined;

  private constructor(private readonly vault: Vault) {}

  static async open(vault: Vault): Promise<Drafts> {
    const drafts = new Drafts(vault);
    const kept = await vault.device.get<Draft>(ENTRY).catch(() => undefined);
    if (kept) drafts.drafts.set(kept.id, kept);
    drafts.keptId = kept?.id;
    return drafts;
  }

  /** The edit that was left unfinished, if any. */
  get unfinishedId(): string | undefined {
    const draft = this.keptId === undefined ? undefined : this.drafts.get(this.keptId);
    return draft && isDirty(draft) ? draft.id : undefined;
  }

  get(id: string): Draft | undefined {
    return this.drafts.get(id);
  }

  start({ kind, content, opened = null, initial = content }: DraftStart): string {
    const id = newShortId(this.vault.random);
    this.drafts.set(id, { id, kind, opened, initial, content });
    return id;
  }

  update(id: string, change: (content: NoteContent) => NoteContent): void {
    const draft = this.drafts.get(id);
    if (!draft) return;
    this.drafts.set(id, { ...draft, content: change(draft.content) });
    this.keep(id);
  }

  /** Has this draft written to disk shortly. */
  keep(id: string): void {
    this.keptId = id;
    this.cancelWrite ??= this.vault.clock.after(KEEP_AFTER_MILLISECONDS, () => void this.flush());
  }

  /** Writes what is waiting. A failure is left for Save to report, where it can be acted on. */
  async flush(): Promise<void> {
    if (!this.cancelWrite) return this.vault.device.settled();
    this.cancelWrite();
    this.cancelWrite = undefined;
    const kept = this.drafts.get(this.unfinishedId ?? '');
    await this.vault.device.set({ [ENTRY]: kept }).catch(() => undefined);
  }

  /** Saves `content` and drops the draft from disk in one transaction. Resolves with the id. */
  async save({ id, kind, opened }: Draft, content: NoteContent): Promise<string> {
    const options = { entries: { [ENTRY]: undefined } };
    this.cancelWrite?.();
    this.cancelWrite = undefined;
    await this.vault.device.settled();
    try {
      const savedId = await (opened
        ? save(this.vault, opened, content, options)
        : create(this.vault, kind, content, options));
      this.drafts.delete(id);
      return savedId;
    } catch (error) {
      this.keep(id);
      throw error;
    }
  }

  discard(id: string): Promise<void> {
    this.drafts.delete(id);
    this.keep(id);
    return this.flush();
  }
}
