/** What sync knows of its connection and its work, and who is told when that changes. */
import type { DeviceEntries } from '../vault/device-entries';
import { writeConnection, type Connection } from './connection';
import { AT_REST, stateOf, type Activity, type SyncState } from './state';

export class Status {
  activity = AT_REST;
  state: SyncState;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly device: DeviceEntries,
    public connection: Connection,
  ) {
    this.state = stateOf(connection, this.activity);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  remember(change: Partial<Connection>): Promise<void> {
    this.connection = { ...this.connection, ...change };
    this.show({});
    return writeConnection(this.device, this.connection);
  }

  show(change: Partial<Activity>): void {
    this.activity = { ...this.activity, ...change };
    this.state = stateOf(this.connection, this.activity);
    for (const listener of this.listeners) listener();
  }
}
