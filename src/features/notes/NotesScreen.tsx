import { useLingui } from '@lingui/react/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useOpen } from '../../state/navigation';
import { useNoteList } from '../../state/notes';
import { useSetting } from '../../state/settings';
import { useTags } from '../../state/tags';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, useScrolling } from '../../ui/Screen';
import { space } from '../../ui/tokens';
import { ListHeading } from './ListHeading';
import { NoteList } from './NoteList';
import { useSelecting } from './selecting';
import { SelectionBar } from './SelectionBar';
import { SortButton } from './SortButton';
import { TagBar } from './TagBar';

/** `notices` are other features' banners, shown above the list. */
export function NotesScreen({ notices }: { notices: ReactNode }): ReactNode {
  const { t } = useLingui();
  const open = useOpen();
  const [sort] = useSetting('sort');
  const all = useNoteList(sort);
  const tags = useTags();
  const [wantedTag, setTag] = useState<string | null>(null);
  // The tag may have left with its last note, or be listed in another device's spelling.
  const tag = tags.find(wantedTag);
  if (wantedTag !== null && tag === null) setTag(null);
  const notes = useMemo(() => (tag === null ? all : tags.having(all, tag)), [all, tags, tag]);
  const selecting = useSelecting(notes);
  const count = selecting.notes.length;

  if (all.length === 0) {
    return (
      <Screen tab title={t`Notes`}>
        <NoNotes notices={notices} />
      </Screen>
    );
  }
  const actions = selecting.ids ? (
    <Button look="plain" label={t`Done`} onPress={selecting.stop} />
  ) : (
    <>
      <IconButton icon={CalendarClock} label={t`Upcoming`} onPress={() => open('Upcoming')} />
      <SortButton />
      <IconButton icon={Plus} label={t`New note`} onPress={() => open('NewNote')} />
    </>
  );
  const header = (
    <>
      {notices}
      <ListHeading count={notes.length} tag={tag} onTagChange={setTag} selecting={selecting} />
    </>
  );
  return (
    <Screen tab title={selecting.ids ? t`${count} selected` : t`Notes`} actions={actions}>
      <TagBar tags={tags.list()} chosen={tag} onChange={setTag} />
      <NoteList notes={notes} header={header} selecting={selecting} />
      {selecting.ids && <SelectionBar notes={selecting.notes} onDone={selecting.stop} />}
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
