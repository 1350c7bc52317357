import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MASK } from '../../core/characters';
import { useServices } from '../../state/services';
import { oneTimeCodes, useIfAvailable } from '../../state/values';
import { Remark } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { ValueRow } from '../../ui/ValueRow';

const SECOND = 1000;
const LAST_SECONDS = 5;

/** The time, renewed on each whole second. */
function useNow(): number {
  const { clock } = useServices();
  const [tick, setTick] = useState(() => ({ now: clock.now() }));
  useEffect(
    () => clock.after(SECOND - (clock.now() % SECOND), () => setTick({ now: clock.now() })),
    [clock, tick],
  );
  return tick.now;
}

/** Shows the current code in place of `value`, its `otpauth://` link. */
export function OneTimeCodeRow(row: ComponentProps<typeof ValueRow>): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const now = useNow();
  const current = useIfAvailable(oneTimeCodes, true)?.oneTimeCode(row.value, now);
  if (!current) return <ValueRow {...row} secret={false} mono value={MASK} />;
  if (current.kind !== 'code') {
    const problems = {
      unsupported: t`Only time-based codes can be shown.`,
      invalid: t`This setup link is incomplete, so there is no code.`,
    };
    return (
      <ValueRow {...row}>
        <Remark tone="warning" message={problems[current.kind]} />
      </ValueRow>
    );
  }
  const { code, secondsLeft, period } = current;
  const half = Math.floor(code.length / 2);
  const color = secondsLeft <= LAST_SECONDS ? 'warning' : 'secondary';
  return (
    <ValueRow {...row} secret={false} mono value={`${code.slice(0, half)} ${code.slice(half)}`}>
      <View style={styles.countdown}>
        <View style={[styles.track, { backgroundColor: colors.fill }]}>
          <View style={{ flex: secondsLeft, backgroundColor: colors[color] }} />
          <View style={{ flex: period - secondsLeft }} />
        </View>
        <Text variant="label" color={color}>{t`${secondsLeft} s left`}</Text>
      </View>
    </ValueRow>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  track: {
    flexDirection: 'row',
    width: 76,
    height: 4,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
