import { useLingui } from '@lingui/react/macro';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { WholeScreen } from '../../ui/WholeScreen';

export function OtherTab({ onTakeOver }: { onTakeOver: () => Promise<void> }): ReactNode {
  const { t } = useLingui();
  const [busy, setBusy] = useState(false);
  const takeOver = (): void => {
    setBusy(true);
    void onTakeOver().finally(() => setBusy(false));
  };
  return (
    <WholeScreen>
      <EmptyState
        icon={AppWindow}
        title={t`Open in another window`}
        message={t`Your notes can be open in one window at a time. An unfinished edit comes along.`}
      >
        <Button look="primary" label={t`Use here`} busy={busy} onPress={takeOver} />
      </EmptyState>
    </WholeScreen>
  );
}
