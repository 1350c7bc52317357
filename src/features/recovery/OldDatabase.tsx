import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { dayOf } from '../../core/dates/day';
import { formatDay } from '../../core/dates/format';
import { openWithPassphrase } from '../../core/lock/passphrase-lock';
import type { Cipher } from '../../core/ports';
import type { SetAside, SetAsideReason } from '../../core/vault/ports';
import { lockFailureMessage } from '../../locale/lock-failures';
import { useSession } from '../../state/session';
import { useDialogs } from '../../ui/dialogs';
import { LockPassphrase } from '../../ui/LockPassphrase';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { useTheme } from '../../ui/theme';
import { toastDone, toastFailure, toastProblem } from '../../ui/toast';

const WHY: Record<SetAsideReason, MessageDescriptor> = {
  'key-missing': msg`Its key was missing.`,
  damaged: msg`It was damaged.`,
  'newer-version': msg`A newer version of the app saved it.`,
  forgotten: msg`Its lock passphrase was forgotten.`,
};

const report = (error: unknown): void => toastProblem(lockFailureMessage(error));

/** A database that was set aside, with what can still be done about it. */
export function OldDatabase({ old }: { old: SetAside }): ReactNode {
  const { t } = useLingui();
  const { language } = useTheme();
  const dialogs = useDialogs();
  const [session] = useSession();
  const [asking, setAsking] = useState(false);
  const { lock } = old;
  const day = formatDay(dayOf(old.at), { calendar: 'gregorian', language });

  const bringBack = async (unlocked?: Cipher): Promise<void> => {
    const count = await session.bringBack(old, unlocked);
    setAsking(false);
    toastDone(
      count === 0
        ? t`Nothing more could be brought back`
        : plural(count, { one: '# note brought back', other: '# notes brought back' }),
    );
  };
  const discard = async (): Promise<void> => {
    const confirmed = await dialogs.confirm({
      title: t`Delete the old database?`,
      message: t`Any note that is only there will be gone for good.`,
      action: t`Delete`,
      destructive: true,
    });
    if (confirmed) await session.discard(old);
  };
  return (
    <>
      <Section title={t`Set aside on ${day}`} footer={t(WHY[old.reason])}>
        {(lock ?? old.key) !== undefined && (
          <Row
            icon={ArchiveRestore}
            title={t`Bring back its notes`}
            onPress={() => (lock ? setAsking(true) : void bringBack().catch(report))}
          />
        )}
        <Row
          icon={Trash}
          color="danger"
          title={t`Delete the old database`}
          onPress={() => void discard().catch(toastFailure)}
        />
      </Section>
      {asking && lock && (
        <Sheet title={t`Bring back its notes`} onClose={() => setAsking(false)}>
          <LockPassphrase
            action={t`Continue`}
            onSubmit={async (passphrase) =>
              bringBack(await openWithPassphrase(lock, passphrase, session.cryptography))
            }
          />
        </Sheet>
      )}
    </>
  );
}
