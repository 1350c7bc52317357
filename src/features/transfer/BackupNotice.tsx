import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { addDays } from '../../core/dates/day';
import type { Day } from '../../core/notes/note';
import { useBackupStatus } from '../../state/backup';
import { updateEntry, useEntry, type DeviceEntry } from '../../state/device-entry';
import { useOpen } from '../../state/navigation';
import { useToday } from '../../state/notes';
import { useServices } from '../../state/services';
import { useSyncIsOn } from '../../state/sync';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { toastFailure } from '../../ui/toast';

const QUIET_DAYS = 14;
const QUIET_UNTIL: DeviceEntry<Day> = { name: 'backup-quiet-until', initial: '' };

export function BackupNotice(): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const open = useOpen();
  const today = useToday();
  const status = useBackupStatus();
  const quietUntil = useEntry(QUIET_UNTIL);
  const syncIsOn = useSyncIsOn();
  if (syncIsOn || !status?.isDue || quietUntil === undefined || today < quietUntil) return null;
  const postpone = (): void =>
    void updateEntry(services, QUIET_UNTIL, () => addDays(today, QUIET_DAYS)).catch(toastFailure);
  return (
    <Banner message={t`Changes from more than 30 days ago are only on this device.`}>
      <Button look="plain" label={t`Later`} onPress={postpone} />
      <Button look="plain" label={t`Back up now`} onPress={() => open('Export')} />
    </Banner>
  );
}
