import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import { Icon, type IconShape } from './Icon';
import { Text, UserText } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

const TONES = {
  info: { color: 'accent', ground: 'accentTint', shape: Info },
  warning: { color: 'warning', ground: 'warningTint', shape: TriangleAlert },
  danger: { color: 'danger', ground: 'dangerTint', shape: CircleAlert },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconShape;
  /** A user’s text, such as a note’s title, above the message. */
  title?: string;
  message: string;
  /** Plain buttons that say what to do about it. */
  children?: ReactNode;
}

/** A message that stays until its cause is gone. A `danger` one is announced. */
export function Banner({ tone = 'info', icon, title, message, children }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { color, ground, shape } = TONES[tone];
  const announced = useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <View style={styles.line} {...announced}>
        <Icon shape={icon ?? shape} color={color} />
        <View style={styles.message}>
          {title && (
            <UserText variant="section" numberOfLines={2}>
              {title}
            </UserText>
          )}
          <Text variant="label">{message}</Text>
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** A short remark under an input or a value, with an icon so that colour is not the only sign. */
export function Remark({
  tone = 'danger',
  message,
  id,
}: Pick<BannerProps, 'tone' | 'message'> & { id?: string }): ReactNode {
  const { color, shape } = TONES[tone];
  const announced = useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View id={id} style={styles.remark} {...announced}>
      <View style={styles.remarkIcon}>
        <Icon shape={shape} size={16} color={tone === 'info' ? 'secondary' : color} />
      </View>
      <Text variant="label" color={tone === 'info' ? 'secondary' : color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons stand beside a message that leaves room, and under one that does not.
  banner: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.card },
  line: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: space.m, padding: space.m },
  message: { flexShrink: 1 },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    justifyContent: 'flex-end',
    marginTop: -space.s,
    paddingHorizontal: space.xs,
    paddingBottom: 1,
  },
  remark: { flexDirection: 'row', gap: space.s },
  remarkIcon: { paddingTop: 3 },
});
