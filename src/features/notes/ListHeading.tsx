import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { EditTagSheet } from './EditTagSheet';
import type { Selecting } from './selecting';

interface ListHeadingProps {
  count: number;
  tag: string | null;
  onTagChange: (tag: string | null) => void;
  selecting: Selecting;
}

/** How many notes are listed, and what can be done with them together. */
export function ListHeading({ count, tag, onTagChange, selecting }: ListHeadingProps): ReactNode {
  const { t } = useLingui();
  const [editedTag, setEditedTag] = useState<string | null>(null);
  const hasAll = selecting.notes.length === count;
  return (
    <View style={styles.line}>
      <Text variant="label" color="secondary" style={styles.count}>
        {t`${plural(count, { one: '# note', other: '# notes' })}`}
      </Text>
      {selecting.ids ? (
        <Button
          look="plain"
          label={hasAll ? t`Select none` : t`Select all`}
          onPress={hasAll ? selecting.selectNone : selecting.selectAll}
        />
      ) : (
        <>
          {tag !== null && (
            <Button look="plain" label={t`Edit tag`} onPress={() => setEditedTag(tag)} />
          )}
          <Button look="plain" label={t`Select`} onPress={selecting.selectNone} />
        </>
      )}
      {editedTag !== null && (
        <EditTagSheet tag={editedTag} onChanged={onTagChange} onClose={() => setEditedTag(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: -space.xs },
  count: { flexGrow: 1, paddingStart: space.l },
});
