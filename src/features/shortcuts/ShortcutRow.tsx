import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chord } from '../../core/keyboard/shortcuts';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

/* eslint-disable lingui/no-unlocalized-strings -- as printed on keyboards in both languages */
const CAPS: Readonly<Record<string, string>> = {
  Slash: '/',
  Escape: 'Esc',
  ArrowUp: '↑',
  ArrowDown: '↓',
};

function spelled({ code, command, shift }: Chord): string {
  const commandCap = /Mac|iPhone|iPad/.test(navigator.userAgent) ? '⌘' : 'Ctrl';
  const cap = CAPS[code] ?? code.replace(/^(Key|Digit)/, '');
  return [command && commandCap, shift && 'Shift', cap].filter(Boolean).join(' + ');
}
/* eslint-enable lingui/no-unlocalized-strings */

export function ShortcutRow(props: { title: string; chords: readonly Chord[] }): ReactNode {
  const { title, chords } = props;
  const { t } = useLingui();
  const { colors } = useTheme();
  const look = { backgroundColor: colors.fill, borderColor: colors.line };
  const caps = chords.map((chord, index) => (
    <Fragment key={index}>
      {index > 0 && <Text variant="label" color="secondary">{t`or`}</Text>}
      <Text variant="section" direction="ltr" centered style={[styles.cap, look]}>
        {spelled(chord)}
      </Text>
    </Fragment>
  ));
  if (chords.length === 0) return <Row title={title} value={t`Off`} />;
  return (
    <View style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.caps}>{caps}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  caps: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',

    gap: space.s,
  },
  cap: {
    minWidth: 28,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 6,
  },
});
