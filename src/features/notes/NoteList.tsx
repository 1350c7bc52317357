import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NoteSummary } from '../../core/notes/summary';
import { useOpen, useOpenRoute } from '../../state/navigation';
import { useToday } from '../../state/notes';
import { useTemplates } from '../../state/templates';
import { CardList } from '../../ui/CardList';
import { NoteRow } from '../../ui/NoteRow';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

interface ItemProps {
  note: NoteSummary;
  subtitle: string;
  current: boolean;
  onOpen: ReturnType<typeof useOpen>;
}

const Item = memo(function Item({ onOpen, ...row }: ItemProps): ReactNode {
  return (
    <NoteRow {...row} today={useToday()} onPress={() => onOpen('Note', { id: row.note.id })} />
  );
});

export function NoteList(props: { notes: readonly NoteSummary[]; notices: ReactNode }): ReactNode {
  const { notes, notices } = props;
  const { t } = useLingui();
  const open = useOpen();
  const openId = useOpenRoute().id;
  const templates = useTemplates(useTheme().language);
  const hasPinned = notes[0]?.pinned;
  const [pinned, others] = [t`Pinned`, hasPinned ? t`All notes` : ''];
  return (
    <CardList
      items={notes}
      keyExtractor={(note) => note.id}
      groupOf={(note) => (note.pinned ? pinned : others)}
      ListHeaderComponent={<>{notices}</>}
      ListHeaderComponentStyle={styles.notices}
      renderRow={(note) => (
        <Item
          note={note}
          subtitle={templates.find(({ id }) => id === note.templateId)?.content.title ?? note.hint}
          current={note.id === openId}
          onOpen={open}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ notices: { gap: space.s, paddingBottom: space.s } });
