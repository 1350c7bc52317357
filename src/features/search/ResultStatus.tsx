import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import type { Results } from './results';

/** A pause in typing, so that the count does not talk over each letter. */
const QUIET_MILLISECONDS = 700;

/** For screen readers: how many results there are, or which one the arrow keys have reached. */
export function ResultStatus(props: { results: Results; reached: number | undefined }): ReactNode {
  const { results, reached } = props;
  const { t } = useLingui();
  const { kind, rows, hasMore } = results;
  const count = rows.length;

  const wording = (): string => {
    const row = rows[reached ?? -1];
    if (row) return [row.title, row.details().label?.text].filter(Boolean).join(', ');
    if (kind === 'recent' || kind === 'waiting') return '';
    if (count === 0) return t`No results`;
    if (hasMore) return t`${plural(count, { one: 'Over # result', other: 'Over # results' })}`;
    return kind === 'partial'
      ? t`${plural(count, { one: '# partial match', other: '# partial matches' })}`
      : t`${plural(count, { one: '# result', other: '# results' })}`;
  };
  const message = wording();

  useEffect(() => {
    if (Platform.OS === 'web' || !message) return;
    const announce = (): void => AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(announce, QUIET_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    Platform.OS === 'web' && (
      <View role="status" style={styles.unseen}>
        <Text>{message}</Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
