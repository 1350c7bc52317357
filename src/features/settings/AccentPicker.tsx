import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENTS } from '../../core/settings';
import { useSetting } from '../../state/settings';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useTheme } from '../../ui/theme';
import { toastFailure } from '../../ui/toast';
import { colorsFor, radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function AccentPicker(): ReactNode {
  const { t } = useLingui();
  const { scheme } = useTheme();
  const [current, change] = useSetting('accent');
  const names = {
    blue: t`Blue`,
    teal: t`Teal`,
    green: t`Green`,
    orange: t`Orange`,
    pink: t`Pink`,
    purple: t`Purple`,
  };
  return (
    <>
      <Row icon={Palette} title={t`Accent color`} value={names[current]} />
      <View role="radiogroup" aria-label={t`Accent color`} style={styles.swatches}>
        {ACCENTS.map((accent) => (
          <Touchable
            key={accent}
            role="radio"
            aria-label={names[accent]}
            aria-checked={accent === current}
            onPress={() => void change(accent).catch(toastFailure)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: colorsFor(scheme, accent).accent }]}>
              {accent === current && <Icon shape={Check} size={18} color="onAccent" />}
            </View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const centered = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.s,
    paddingBottom: space.s,
  },
  target: centered,
  swatch: { ...centered, width: 30, height: 30 },
});
