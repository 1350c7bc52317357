import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Findings } from '../../state/live-search';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

/** Says why some notes may be missing from the results. */
export function IndexProgress(props: { findings: Findings; onRetry: () => void }): ReactNode {
  const { stage, progress } = props.findings;
  const { t } = useLingui();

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
    <View style={styles.progress}>
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <ProgressBar label={label} percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs },
});
