import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Findings } from '../../state/live-search';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

/** Says why some notes may be missing from the results. */
export function IndexProgress(props: { findings: Findings; onRetry: () => void }): ReactNode {
  const { stage, progress } = props.findings;
  const { t } = useLingui();
  const { colors } = useTheme();
  if (stage === 'ready') return null;
  if (stage === 'failed') {
    return (
      <Banner tone="danger" message={t`Some notes could not be searched.`}>
        <Button look="plain" label={t`Try again`} onPress={props.onRetry} />
      </Banner>
    );
  }
  const percent = Math.floor(progress * 100);
  const label = t`Still reading your notes…`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.line }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
  track: { height: 4, borderRadius: radius.round },
});
