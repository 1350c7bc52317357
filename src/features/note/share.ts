import { useLingui } from '@lingui/react/macro';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { Note } from '../../core/notes/note';
import { isSecret } from '../../core/values/otp-link';
import { useCopy } from '../../state/copy';
import { useServices } from '../../state/services';
import { recognition } from '../../state/values';
import { useDialogs } from '../../ui/dialogs';
import { useTheme } from '../../ui/theme';
import { toastProblem } from '../../ui/toast';

/** Shares the note as text, or copies it where there is no share sheet. Secrets need a yes. */
export function useShare(note: Note): () => void {
  const { t } = useLingui();
  const { textSharing } = useServices();
  const { language } = useTheme();
  const dialogs = useDialogs();
  const copy = useCopy();

  const askAboutSecrets = (): Promise<boolean | undefined> =>
    dialogs.choose({
      title: t`Share`,
      message: t`This note has secrets. Anyone who gets them can read them.`,
      choices: [
        { value: false, title: t`Share without secrets`, icon: EyeOff },
        { value: true, title: t`Include secrets`, icon: Eye, color: 'danger' },
      ],
    });

  const share = async (): Promise<void> => {
    const hasSecrets = note.fields.some((field) => isSecret(field) && field.value !== '');
    const [{ noteAsText }, withSecrets] = await Promise.all([
      recognition.load(),
      hasSecrets && askAboutSecrets(),
    ]);
    if (withSecrets === undefined) return;
    const text = noteAsText(note, { language, withSecrets });
    if ((await textSharing.share(text)) === 'unavailable') copy(text, { secret: withSecrets });
  };
  return () => void share().catch(() => toastProblem(t`Could not share. Try again.`));
}
