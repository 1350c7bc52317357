import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import type { Delay } from '../../core/lock/lock-settings';
import { useLock } from '../../state/lock';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { toastFailure } from '../../ui/toast';

interface DelayRowProps {
  title: string;
  delay: Delay;
  delays: readonly Delay[];
  onChange: (delay: Delay) => Promise<void>;
}

export function DelayRow({ title, delay, delays, onChange }: DelayRowProps): ReactNode {
  const { t } = useLingui();
  const dialogs = useDialogs();
  const nameOf = (minutes: Delay): string =>
    minutes === 0
      ? t`Immediately`
      : t`${plural(minutes, { one: 'After # minute', other: 'After # minutes' })}`;
  const choose = async (): Promise<void> => {
    const choices = delays.map((value) => ({ value, title: nameOf(value) }));
    const chosen = await dialogs.choose({ title, choices, current: delay });
    if (chosen !== undefined) await onChange(chosen);
  };
  return (
    <Row
      icon={Timer}
      title={title}
      value={nameOf(delay)}
      onPress={() => void choose().catch(toastFailure)}
    />
  );
}

export function LockNowButton(): ReactNode {
  const { t } = useLingui();
  const { enabled, lockNow } = useLock();
  return enabled && <Button icon={Lock} label={t`Lock now`} onPress={lockNow} />;
}
