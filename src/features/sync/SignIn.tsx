import { useLingui } from '@lingui/react/macro';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { PROBLEMS } from './problems';
import type { SyncProps } from './props';

export function SignIn({ sync, state: { problem, isSigningIn } }: SyncProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Section title={t`Sync is off`}>
        <Row
          icon={MonitorSmartphone}
          title={t`Your notes on every device`}
          subtitle={t`Edit anywhere, even offline. Changes are merged automatically.`}
        />
        <Row
          icon={KeyRound}
          title={t`Only you can read them`}
          subtitle={t`They are encrypted with your passphrase before they leave this device.`}
        />
        <Row
          icon={FolderLock}
          title={t`In your own Google Drive`}
          subtitle={t`The app uses a hidden folder of its own, and cannot see your other files.`}
        />
      </Section>
      {problem && problem !== 'cancelled' && !isSigningIn && (
        <Banner tone="danger" message={t(PROBLEMS[problem])} />
      )}
      <Button
        look="primary"
        label={t`Sign in with Google`}
        busy={isSigningIn}
        onPress={() => void sync.connect()}
      />
    </>
  );
}
