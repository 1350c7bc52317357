import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/tokens';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

/** Names a field's type or a date's kind, and opens the choice of another. */
export function KindButton({ label, ...rest }: TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable style={styles.button} {...rest}>
      <Text variant="label" color="accent" style={styles.label}>
        {label}
      </Text>
      <Icon shape={ChevronDown} size={14} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingStart: space.s,
    paddingEnd: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
