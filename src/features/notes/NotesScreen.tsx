import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useOpen } from '../../state/navigation';
import { useNoteList } from '../../state/notes';
import { useSetting } from '../../state/settings';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, useScrolling } from '../../ui/Screen';
import { space } from '../../ui/tokens';
import { NoteList } from './NoteList';
import { SortButton } from './SortButton';

/** `notices` are other features' banners, shown above the list. */
export function NotesScreen({ notices }: { notices: ReactNode }): ReactNode {
  const { t } = useLingui();
  const open = useOpen();
  const [sort] = useSetting('sort');
  const notes = useNoteList(sort);
  const actions = (
    <>
      <IconButton icon={CalendarClock} label={t`Upcoming`} onPress={() => open('Upcoming')} />
      <SortButton />
      <IconButton icon={Plus} label={t`New note`} onPress={() => open('NewNote')} />
    </>
  );
  return (
    <Screen tab title={t`Notes`} actions={notes.length > 0 && actions}>
      {notes.length > 0 ? (
        <NoteList notes={notes} notices={notices} />
      ) : (
        <NoNotes notices={notices} />
      )}
    </Screen>
  );
}

function NoNotes({ notices }: { notices: ReactNode }): ReactNode {
  const { t } = useLingui();
  const open = useOpen();
  return (
    <ScrollView {...useScrolling(space.s)}>
      {notices}
      <EmptyState
        icon={NotebookText}
        title={t`No notes yet`}
        message={t`Keep an ID number, a plate or a Wi-Fi password. It stays encrypted on this device.`}
      >
        <Button look="primary" icon={Plus} label={t`New note`} onPress={() => open('NewNote')} />
        <Button look="plain" label={t`Import from a file`} onPress={() => open('Import')} />
      </EmptyState>
    </ScrollView>
  );
}
