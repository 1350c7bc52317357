/** What this device remembers of its connection. Small, so that start-up can ask if sync is on. */
import type { DeviceEntries } from '../vault/device-entries';
import type { Account } from './ports';

const ENTRY = 'sync';

export interface Connection {
  /** Null while sync is off. */
  readonly account: Account | null;
  /** The id of the account that this device's notes belong with. It outlasts a disconnect. */
  readonly notesOwner: string | null;
  /** Set during a sign-in: after a crash in one, the tokens may be another account's. */
  readonly needsSignIn: boolean;
  readonly lastSyncAt: number | null;
  /** Damaged files that were set aside since the user last dismissed the notice. */
  readonly damagedFiles: number;
}

export const NO_CONNECTION: Connection = {
  account: null,
  notesOwner: null,
  needsSignIn: false,
  lastSyncAt: null,
  damagedFiles: 0,
};

export const readConnection = async (device: DeviceEntries): Promise<Connection> =>
  (await device.get<Connection>(ENTRY)) ?? NO_CONNECTION;

export const writeConnection = (device: DeviceEntries, connection: Connection): Promise<void> =>
  device.set({ [ENTRY]: connection });

export const isSyncOn = async (device: DeviceEntries): Promise<boolean> =>
  (await readConnection(device)).account !== null;
