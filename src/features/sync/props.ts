import type { RunningSync } from '../../state/sync';

export type SyncProps = Pick<RunningSync, 'sync' | 'state'>;
