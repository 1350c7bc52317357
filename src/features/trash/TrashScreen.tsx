import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteForever, restore } from '../../core/vault/edits';
import { trashOf, type Trashed } from '../../core/vault/trash';
import { useAllLoaded, useRevision, useToday } from '../../state/notes';
import { useServices } from '../../state/services';
import { Button, IconButton } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { useDialogs } from '../../ui/dialogs';
import { EmojiTile } from '../../ui/EmojiTile';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Body, Screen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';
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
        trailing={
          <View style={styles.actions}>
            <IconButton icon={RotateCcw} label={t`Restore`} onPress={bringBack} />
            <IconButton
              icon={Trash}
              color="danger"
              label={t`Delete forever`}
              onPress={() => remove([item])}
            />
          </View>
        }
      />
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
        <Body>
          <EmptyState
            icon={Trash}
            title={t`The trash is empty`}
            message={t`Deleted notes and templates stay here for 30 days.`}
          />
        </Body>
      )}
      {items.length > 0 && (
        <CardList
          items={items}
          keyExtractor={({ note }) => note.id}
          ListFooterComponent={
            <Footnote>{t`Deleted notes and templates stay here for 30 days.`}</Footnote>
          }
          ListFooterComponentStyle={styles.footer}
          renderRow={(item) => <TrashedRow item={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: space.s },
  actions: { flexDirection: 'row', marginEnd: -space.m },
});
