import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { isolated } from '../../core/display';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { SyncProps } from './props';

export function ConfirmAccount({ sync, state }: SyncProps): ReactNode {
  const { t } = useLingui();
  const account = isolated(state.account?.email ?? t`this account`);
  return (
    <Section padded title={t`Put your notes in this account?`}>
      <Text>
        {t`The notes on this device were synced with another account. If you go on, they are added to ${account}, and any notes there come to this device. Nothing has been sent yet.`}
      </Text>
      <Button
        look="primary"
        label={t`Add my notes to this account`}
        onPress={() => void sync.confirmAccount()}
      />
    </Section>
  );
}
