import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onDrawnToast, type Toast } from './drawn-toast';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

/** Enough to read a long message in. */
const MILLISECONDS_PER_CHARACTER = 70;

/** Draws the toasts that a phone cannot show natively. At the top, which no keyboard covers. */
export function Toaster(): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  useEffect(() => onDrawnToast(setToast), []);
  useEffect(() => {
    if (!toast) return;
    const shown = Math.max(toast.duration * 1000, toast.title.length * MILLISECONDS_PER_CHARACTER);
    const timer = setTimeout(() => setToast(undefined), shown);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    toast && (
      <View style={[styles.frame, { top: top + space.s }]}>
        <View style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text color="ground">{toast.title}</Text>
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    start: space.l,
    end: space.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 440,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.sheet,
  },
});
