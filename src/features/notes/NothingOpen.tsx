import { useLingui } from '@lingui/react/macro';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

/** The second pane of a wide window, until something is chosen. It leaves the eye to the first. */
export function NothingOpen(): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.pane}>
      <Icon shape={ShieldCheck} size={40} color="outline" />
      <Text variant="label" color="secondary" centered style={styles.words}>
        {t`Keep a detail, find it in Arabic or English, and copy it with one tap.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  words: { maxWidth: 280 },
});
