import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View, type TextStyle } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

/** Leaves no word alone on the last line. */
const BALANCED = Platform.select({ web: { textWrap: 'balance' } as TextStyle });

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, or only one thing to say. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.middle}>
      <View style={[styles.disc, { backgroundColor: colors.accentTint }]}>
        <Icon shape={icon} size={32} color="accent" />
      </View>
      <Text variant="title" level={2} centered style={BALANCED}>
        {title}
      </Text>
      {message && (
        <Text color="secondary" centered style={[styles.message, BALANCED]}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function Loading(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  return (
    <View style={styles.middle}>
      <ActivityIndicator aria-label={t`Loading`} color={colors.secondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
  },
  disc: { padding: 20, borderRadius: radius.round, marginBottom: space.s },
  message: { maxWidth: 360 },
  actions: { width: '100%', maxWidth: 300, gap: space.s, marginTop: space.l },
});
