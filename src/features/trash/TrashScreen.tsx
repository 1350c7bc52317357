import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteForever, restore } from '../../core/vault/edits';
import { trashOf, type Trashed } from '../../core/vault/trash';
import { useAllLoaded, useRevision, useToday } from '../../state/notes';
import { useServices } from '../../state/services';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { useDialogs } from '../../ui/dialogs';
import { EmojiTile } from '../../ui/EmojiTile';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { toastDone, toastFailure } from '../../ui/toast';
import { space } from '../../ui/tokens';

function useDeleteForever(): (items: readonly Trashed[]) => void {
  const { t } = useLingui();
  const { vault } = useServices();
  const dialogs = useDialogs();
  const remove = async (items: readonly Trashed[]): Promise<void> => {
    const count = items.length;
    const confirmed = await dialogs.confirm({
      title: t`${plural(count, { one: 'Delete this forever?', other: 'Delete # items forever?' })}`,
      message: t`This erases the content and its history from all your devices. It cannot be undone.`,
      action: t`Delete forever`,
      destructive: true,
    });
    if (confirmed)
      await deleteForever(
        vault,
        items.map(({ note }) => note.id),
      );
  };
  return (items) => void remove(items).catch(toastFailure);
}

function TrashedRow({ item }: { item: Trashed }): ReactNode {
  const { t } = useLingui();
  const { vault } = useServices();
  const remove = useDeleteForever();
  const { note, kind, daysLeft } = item;
  const title = note.title || t`Untitled`;
  const left = t`${plural(daysLeft, { one: '# day left', other: '# days left' })}`;
  const bringBack = (): void =>
    void restore(vault, [note.id]).then(() => toastDone(t`Restored`), toastFailure);
  return (
    <View role="group" aria-label={title}>
      <Row
        userText
        title={title}
        subtitle={kind === 'template' ? t`Template · ${left}` : left}
        leading={<EmojiTile emoji={note.emoji} />}
      />
      <View style={styles.actions}>
        <Button look="danger" label={t`Delete forever`} onPress={() => remove([item])} />
        <Button icon={Undo} label={t`Restore`} onPress={bringBack} />
      </View>
    </View>
  );
}

export function TrashScreen(): ReactNode {
  const { t } = useLingui();
  const { vault } = useServices();
  const remove = useDeleteForever();
  const loaded = useAllLoaded();
  useRevision();
  useToday();
  const items = loaded ? trashOf(vault) : [];
  return (
    <Screen
      title={t`Trash`}
      actions={
        items.length > 1 && (
          <Button look="plain" label={t`Empty trash`} onPress={() => remove(items)} />
        )
      }
    >
      {!loaded && <Loading />}
      {loaded && items.length === 0 && (
        <EmptyState
          icon={Trash}
          title={t`The trash is empty`}
          message={t`Deleted notes and templates stay here for 30 days.`}
        />
      )}
      {items.length > 0 && (
        <CardList
          items={items}
          keyExtractor={({ note }) => note.id}
          renderRow={(item) => <TrashedRow item={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingBottom: space.m,
  },
});
