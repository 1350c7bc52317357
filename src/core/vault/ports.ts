import type { Secrets } from '../ports';
import type { DeviceEntries } from './device-entries';
import type { VaultParts } from './vault';

/** The device's database and the key that opens it. */
export interface Storage {
  /** Makes a key only for a database with no notes; otherwise a missing one is a `StorageError`. */
  open(): Promise<Pick<VaultParts, 'database' | 'cipher' | 'installId'>>;
  secrets(device: DeviceEntries): Secrets;
}
