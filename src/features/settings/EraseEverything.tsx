import { useLingui } from '@lingui/react/macro';
import Eraser from 'lucide-react-native/icons/eraser';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useContext, type ReactNode } from 'react';
import { DeviceLockContext } from '../../state/lock';
import { useOpen, useOpenRoute } from '../../state/navigation';
import { useSession } from '../../state/session';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { toastDone, toastProblem } from '../../ui/toast';

export function EraseEverything(): ReactNode {
  const { t } = useLingui();
  const dialogs = useDialogs();
  const open = useOpen();
  const isRecoveryOpen = useOpenRoute().name === 'Recovery';
  const [session, { setAside }] = useSession();
  const deviceLock = useContext(DeviceLockContext);

  const erase = async (): Promise<void> => {
    const confirmed = await dialogs.confirm({
      title: t`Erase everything on this device?`,
      message: t`Your notes, templates, reminders, keys and settings are deleted from this device for good. Your Google Drive backup and the files you exported stay as they are.`,
      action: t`Erase everything`,
      destructive: true,
    });
    if (!confirmed || (deviceLock && !(await deviceLock.confirmOwner()))) return;
    await session.eraseEverything();
    deviceLock?.reset();
    toastDone(t`Everything was erased`);
  };
  const failed = (): void => toastProblem(t`Not everything could be erased. Try again.`);
  return (
    <Section>
      {setAside.length > 0 && (
        <Row
          chevron
          icon={LifeBuoy}
          title={t`Recovery`}
          current={isRecoveryOpen}
          onPress={() => open('Recovery')}
        />
      )}
      <Row
        icon={Eraser}
        color="danger"
        title={t`Erase everything on this device`}
        onPress={() => void erase().catch(failed)}
      />
    </Section>
  );
}
