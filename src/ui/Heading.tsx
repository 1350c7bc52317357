import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isolated } from '../core/display';
import { EmojiTile } from './EmojiTile';
import { Text, UserText } from './Text';
import { space } from './tokens';

interface HeadingProps {
  emoji: string | null;
  title: string;
  details: readonly string[];
}

/** The top of a note or a template. */
export function Heading({ emoji, title, details }: HeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <EmojiTile emoji={emoji} size={56} />
      <View style={styles.words}>
        <UserText variant="title" level={1}>
          {title}
        </UserText>
        {details.length > 0 && (
          <Text variant="label" color="secondary">
            {details.map(isolated).join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.l },
  words: { flex: 1 },
});
