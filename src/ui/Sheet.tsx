import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { UserText } from './Text';
import { ThemeContext, useRaisedTheme } from './theme';
import { radius, space } from './tokens';

interface SheetProps {
  /** The app's words or a user's, but not a mix of the two. */
  title: string;
  onClose: () => void;
  /** The content scrolls by itself, and gets a fixed height to do it in. */
  tall?: boolean;
  children: ReactNode;
}

/** Shown while it is mounted: at the bottom of a phone, in the middle of a wide window. */
export function Sheet({ title, onClose, tall, children }: SheetProps): ReactNode {
  const { t } = useLingui();
  const theme = useRaisedTheme();
  const { colors, wide } = theme;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, wide && styles.wideFrame]}>
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            wide && styles.wideSheet,
            tall && styles.tall,
            { backgroundColor: colors.ground, borderColor: colors.line },
            { marginTop: top + space.xl, paddingBottom: wide ? 0 : bottom },
          ]}
        >
          <ThemeContext value={theme}>
            <View style={styles.header}>
              <UserText variant="value" level={2} style={styles.title}>
                {title}
              </UserText>
              <IconButton icon={X} color="secondary" label={t`Close`} onPress={onClose} />
            </View>
            {tall ? (
              <View style={[styles.content, styles.rest]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </ThemeContext>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  wideFrame: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  wideSheet: { width: 440, borderWidth: 1, borderRadius: radius.sheet, marginBottom: space.xl },
  tall: { height: 560 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingStart: space.l },
  title: { flex: 1, fontWeight: '700', paddingHorizontal: space.xs },
  content: { gap: space.l, padding: space.l, paddingTop: 0 },
  rest: { flex: 1, paddingBottom: 0 },
});
