import { useLingui } from '@lingui/react/macro';
import { useContext, type ReactNode } from 'react';
import { DeviceLockContext } from '../../state/lock';
import { Body, Screen } from '../../ui/Screen';
import { BrowserLockSettings } from './BrowserLockSettings';
import { PhoneLockSettings } from './PhoneLockSettings';

// Fetched with this screen, so that the code they share stays out of the start-up bundle.
export { UnlockScreen } from './UnlockScreen';

export function AppLockScreen(): ReactNode {
  const { t } = useLingui();
  const deviceLock = useContext(DeviceLockContext);
  return (
    <Screen title={t`App lock`}>
      <Body>{deviceLock ? <PhoneLockSettings lock={deviceLock} /> : <BrowserLockSettings />}</Body>
    </Screen>
  );
}
