import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text, UserText } from './Text';
import { useTheme } from './theme';
import { radius, space, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  /** The title and subtitle are the user's text, shown in their own direction. */
  userText?: boolean;
  /** The current setting, at the end of the row. */
  value?: string;
  icon?: IconShape;
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
  /** Leads to another screen. */
  chevron?: boolean;
  /** Its screen is the one open in the other pane. */
  current?: boolean;
  /** With the role `radio`, `checkbox` or `switch`. */
  checked?: boolean;
}

/** A row of a `Section` or a list. It can be tapped when it has `onPress`. */
export function Row({
  title,
  subtitle,
  userText,
  value,
  icon,
  leading,
  trailing,
  color = 'text',
  chevron,
  current,
  checked,
  children,
  style,
  ...rest
}: RowProps): ReactNode {
  const { colors } = useTheme();
  const Words = userText ? UserText : Text;
  const content = (
    <>
      {leading}
      {icon && <Icon shape={icon} color={color === 'text' ? 'secondary' : color} />}
      <View style={styles.middle}>
        <View style={value === undefined || subtitle ? styles.words : styles.title}>
          <Words
            color={color}
            variant={leading ? 'strong' : 'body'}
            numberOfLines={userText ? 2 : 0}
          >
            {title}
          </Words>
          {subtitle ? (
            <Words variant="label" color="secondary" numberOfLines={userText ? 2 : 0}>
              {subtitle}
            </Words>
          ) : null}
          {children}
        </View>
        {value !== undefined && <Text color="secondary">{value}</Text>}
      </View>
      {trailing}
      <Mark role={rest.role} checked={checked} />
      {chevron && <Icon shape={ChevronRight} size={18} mirrored />}
    </>
  );
  if (!rest.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-checked={checked}
      {...(current && { 'aria-current': true })}
      solid={current}
      style={[styles.row, current && { backgroundColor: colors.accentTint }, style]}
      {...rest}
    >
      {content}
    </Touchable>
  );
}

/** A switch or a checkbox shows itself when off too; a choice of one is only ticked. */
function Mark({ role, checked }: Pick<RowProps, 'role' | 'checked'>): ReactNode {
  if (role === 'switch') return <Toggle on={checked} />;
  if (role !== 'checkbox') return checked && <Icon shape={Check} color="accent" />;
  return (
    <Icon shape={checked ? CircleCheck : Circle} size={24} color={checked ? 'accent' : 'outline'} />
  );
}

/** Only drawn: the whole row is the switch. */
function Toggle({ on }: { on?: boolean }): ReactNode {
  const { colors } = useTheme();
  const track = {
    backgroundColor: on ? colors.accent : colors.outline,
    alignItems: on ? 'flex-end' : 'flex-start',
  } as const;
  return (
    <View style={[styles.track, track]}>
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
  },
  words: { flex: 1 },
  // A value goes under its title when the two do not fit on a line.
  title: { flexGrow: 1, flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: radius.round },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
