import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthLength, monthOf } from '../core/dates/calendar';
import { movedByMonths, type Cursor } from '../core/dates/cursor';
import { monthName } from '../core/dates/format';
import { DatePickerCell } from './DatePickerCell';
import { useTheme } from './theme';
import { space } from './tokens';

export const YEARS_A_PAGE = 20;

interface JumpProps {
  cursor: Cursor;
  onJump: (cursor: Cursor) => void;
}

const counting = (from: number, length: number): number[] =>
  Array.from({ length }, (_, index) => from + index);

export function DatePickerMonths({ cursor, onJump }: JumpProps): ReactNode {
  const { t } = useLingui();
  const { language } = useTheme();
  const { calendar, month } = monthOf(cursor.day, cursor.calendar);
  return (
    <View role="radiogroup" aria-label={t`Month`} style={styles.grid}>
      {counting(1, 12).map((each) => (
        <DatePickerCell
          key={each}
          label={monthName(each, { calendar, language })}
          checked={each === month}
          onPress={() => onJump(movedByMonths(cursor, each - month))}
          style={styles.month}
        />
      ))}
    </View>
  );
}

export function DatePickerYears({ cursor, onJump }: JumpProps): ReactNode {
  const { t } = useLingui();
  const current = monthOf(cursor.day, cursor.calendar);
  return (
    <View role="radiogroup" aria-label={t`Year`} style={styles.grid}>
      {counting(current.year - (current.year % YEARS_A_PAGE), YEARS_A_PAGE).map((year) => (
        <DatePickerCell
          key={year}
          label={String(year)}
          checked={year === current.year}
          disabled={monthLength({ ...current, year }) === null}
          onPress={() => onJump(movedByMonths(cursor, (year - current.year) * 12))}
          style={styles.year}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    paddingHorizontal: space.s,
  },
  month: { width: '33.3%', paddingHorizontal: space.xs },
  year: { width: '25%' },
});
