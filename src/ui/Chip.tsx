import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { UserText } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconShape;
  /** With the role `radio` or `checkbox`. */
  checked?: boolean;
}

/** A small pill inside a full-size touch target. */
export function Chip({ label, icon, checked, ...rest }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = checked ? 'onAccent' : 'text';
  const shape = checked ? Check : icon;
  return (
    <Touchable solid aria-checked={checked} style={styles.target} {...rest}>
      <View style={[styles.pill, { backgroundColor: checked ? colors.accent : colors.fill }]}>
        {shape && <Icon shape={shape} size={15} color={color} />}
        <UserText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </UserText>
      </View>
    </Touchable>
  );
}

/** Lays chips out in lines. */
export function Chips(props: {
  children: ReactNode;
  role?: 'radiogroup' | 'group';
  'aria-label'?: string;
}): ReactNode {
  return <View style={styles.chips} {...props} />;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: radius.control },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: 5,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
