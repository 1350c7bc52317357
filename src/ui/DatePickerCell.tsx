import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface CellProps extends TouchableProps {
  label: string;
  checked: boolean;
  /** Marks today. */
  ringed?: boolean;
}

/** One hour, day, month or year to choose. */
export function DatePickerCell({ label, checked, ringed, style, ...rest }: CellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      testID="picker-cell"
      role="radio"
      aria-checked={checked}
      solid={checked}
      style={[
        styles.cell,
        ringed && { borderColor: colors.accent },
        checked && { backgroundColor: colors.accent },
        style,
      ]}
      {...rest}
    >
      <Text
        centered
        variant={checked || ringed ? 'strong' : 'body'}
        color={checked ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});
