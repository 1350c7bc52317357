import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { useOpen } from '../../state/navigation';
import { useServices } from '../../state/services';
import { useSession } from '../../state/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDamageMessage } from './damage';

/** Goes on to the restore that the user chose before the new database opened. */
function useChosenRestore(): void {
  const [session] = useSession();
  const { clock } = useServices();
  const open = useOpen();
  useEffect(
    // The navigator takes no action until it has finished mounting.
    () =>
      clock.after(0, () => {
        const next = session.takeNextScreen();
        if (next) open(next);
      }),
    [clock, session, open],
  );
}

export function DamageNotice(): ReactNode {
  const { t } = useLingui();
  const open = useOpen();
  const message = useDamageMessage();
  useChosenRestore();
  return (
    message && (
      <Banner tone="danger" message={message}>
        <Button look="plain" label={t`Recover`} onPress={() => open('Recovery')} />
      </Banner>
    )
  );
}
