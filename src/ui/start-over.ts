import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { MOST_SET_ASIDE } from '../core/vault/shelf';
import { useDialogs } from './dialogs';

type AskToStartOver = (
  title: string,
  message: string,
) => Promise<{ screen?: 'Sync' | 'Import' } | undefined>;

/** Asks where the notes should come from once the database is set aside. */
export function useStartOver(alreadySetAside: number): AskToStartOver {
  const { t } = useLingui();
  const dialogs = useDialogs();
  const noRoom = t`Two databases are already set aside. The older one will be deleted.`;
  return (title, message) =>
    dialogs.choose<{ screen?: 'Sync' | 'Import' }>({
      title,
      message: alreadySetAside < MOST_SET_ASIDE ? message : `${message} ${noRoom}`,
      choices: [
        { value: { screen: 'Sync' }, icon: RefreshCw, title: t`Restore from sync` },
        { value: { screen: 'Import' }, icon: Download, title: t`Restore from a backup` },
        { value: {}, icon: FilePlus, title: t`Continue without restoring` },
      ],
    });
}
