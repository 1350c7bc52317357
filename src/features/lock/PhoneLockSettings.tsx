import { useLingui } from '@lingui/react/macro';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DeviceLock } from '../../core/lock/device-lock';
import { DELAYS } from '../../core/lock/lock-settings';
import { Banner } from '../../ui/Banner';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { toastFailure, toastProblem } from '../../ui/toast';
import { DelayRow, LockNowButton } from './rows';

export function PhoneLockSettings({ lock }: { lock: DeviceLock }): ReactNode {
  const { t } = useLingui();
  const { enabled, delay, hideInSwitcher, away } = useSyncExternalStore(lock.subscribe, lock.state);
  const [hasPasscode, setHasPasscode] = useState(true);
  // Asked again on each return, since the passcode is set in another app.
  useEffect(() => void lock.canBePassed().then(setHasPasscode, () => undefined), [lock, away]);

  const toggle = async (): Promise<void> => {
    if (enabled) return lock.turnOff();
    if ((await lock.turnOn()) === 'unavailable') toastProblem(t`Set a device passcode first.`);
  };
  const noPasscode = enabled
    ? t`This device has no passcode, so the lock lets anyone in. Set one in the device’s settings.`
    : t`The app lock needs a passcode on this device. Set one in the device’s settings.`;
  return (
    <>
      {!hasPasscode && <Banner tone="warning" message={noPasscode} />}
      <Section footer={t`Asks for your face, fingerprint or device passcode before showing notes.`}>
        <Row
          role="switch"
          icon={Lock}
          title={t`Lock the app`}
          checked={enabled}
          onPress={() => void toggle().catch(toastFailure)}
        />
        {enabled && (
          <DelayRow
            title={t`Lock when away`}
            delay={delay}
            delays={DELAYS}
            onChange={(next) => lock.setDelay(next)}
          />
        )}
      </Section>
      <Section
        footer={
          Platform.OS === 'android'
            ? t`This also blocks screenshots. They are always blocked while a secret is showing.`
            : undefined
        }
      >
        <Row
          role="switch"
          icon={EyeOff}
          title={t`Hide in the app switcher`}
          checked={hideInSwitcher}
          onPress={() => void lock.setHideInSwitcher(!hideInSwitcher).catch(toastFailure)}
        />
      </Section>
      <LockNowButton />
    </>
  );
}
