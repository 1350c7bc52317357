import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './theme';

/** A note's or template's mark. Screen readers pass over it, since the title says the same. */
export function EmojiTile({
  emoji,
  size = 40,
}: {
  emoji: string | null;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  const tile = { width: size, height: size, borderRadius: size / 4, backgroundColor: colors.fill };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      {emoji ? (
        <Text allowFontScaling={false} style={{ fontSize: size * 0.55, color: colors.text }}>
          {emoji}
        </Text>
      ) : (
        <Icon shape={StickyNote} size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
