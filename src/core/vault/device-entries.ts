import type { Database, RowWrite } from '../ports';
import { createQueue } from '../queue';
import type { SealedRows } from './sealed-rows';

/** Named JSON values; undefined removes one. */
export type Entries = Readonly<Record<string, unknown>>;

/** What belongs to this device and never syncs: settings, drafts, recents. Sealed like the notes. */
export class DeviceEntries {
  private readonly queue = createQueue();

  constructor(
    private readonly database: Database,
    private readonly rows: SealedRows,
  ) {}

  /** Undefined when there is no such entry, or it is damaged. */
  async get<T>(name: string): Promise<T | undefined> {
    const [row] = await this.queue(() => this.database.read('device', [name]));
    return row && this.rows.open<T>('device', row);
  }

  /** Writes in the order of the calls, each call as one transaction. */
  set(entries: Entries): Promise<void> {
    return this.queue(async () => this.database.write(await this.writesFor(entries)));
  }

  /** Resolves when every earlier call has ended. */
  settled(): Promise<void> {
    return this.queue(() => Promise.resolve());
  }

  writesFor(entries: Entries): Promise<RowWrite[]> {
    return Promise.all(
      Object.entries(entries).map(([id, value]): RowWrite | Promise<RowWrite> =>
        value === undefined
          ? { table: 'device', id, bytes: null }
          : this.rows.seal('device', id, value),
      ),
    );
  }
}
