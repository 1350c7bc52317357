import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MASK } from '../core/characters';
import { IconButton } from './Button';
import { useReveal } from './reveal';
import { RevealButton } from './SecretField';
import { Text, UserText } from './Text';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

interface ValueRowProps {
  label: string;
  value: string;
  secret?: boolean;
  mono?: boolean;
  onCopy: () => void;
  /** Further buttons, before the copy button. */
  actions?: ReactNode;
  /** Further lines, under the value. Not for anything that can be tapped. */
  children?: ReactNode;
}

/** A label and its value. A tap anywhere on it copies. */
export function ValueRow(props: ValueRowProps): ReactNode {
  const { label, value, secret, mono, onCopy, actions, children } = props;
  const { t } = useLingui();
  const [revealed, toggle] = useReveal();
  const masked = secret && !revealed;
  if (value === '') {
    return (
      <View style={styles.empty}>
        <UserText variant="label" color="secondary" style={styles.emptyLabel}>
          {label}
        </UserText>
        <Text variant="label" color="secondary">{t`Empty`}</Text>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Touchable accessibilityHint={t`Copies the value`} onPress={onCopy} style={styles.words}>
        <UserText variant="label" color="secondary">
          {label}
        </UserText>
        <UserText
          variant="value"
          mono={secret || mono}
          accessibilityLabel={masked ? t`Hidden` : undefined}
        >
          {masked ? MASK : value}
        </UserText>
        {children}
      </Touchable>
      {secret && <RevealButton name={label} revealed={revealed} onPress={toggle} />}
      {actions}
      <IconButton icon={Copy} label={t`Copy ${label}`} onPress={onCopy} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  empty: {
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  emptyLabel: { flex: 1 },
  words: {
    flex: 1,
    margin: space.xs,
    marginEnd: 0,
    borderRadius: radius.control,
    paddingStart: space.m,
    paddingEnd: space.xs,
    paddingVertical: space.xs,
  },
});
