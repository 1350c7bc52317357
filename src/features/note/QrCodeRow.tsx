import { useLingui } from '@lingui/react/macro';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { NoteCode } from '../../core/values/note-codes';
import { useOnDemand } from '../../state/on-demand';
import { qrCodes } from '../../state/values';
import { Banner } from '../../ui/Banner';
import { Loading } from '../../ui/EmptyState';
import { useReveal } from '../../ui/reveal';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text, UserText } from '../../ui/Text';
import { radius } from '../../ui/tokens';

export function QrCodeRow({ code }: { code: NoteCode }): ReactNode {
  const { t } = useLingui();
  // A Wi-Fi code holds the password, so showing it is revealing a secret.
  const [revealed, toggleRevealed] = useReveal();
  const [opened, setOpened] = useState(false);
  const isWifi = code.kind === 'wifi';
  const toggle = isWifi ? toggleRevealed : (): void => setOpened(!opened);
  const shown = revealed || opened;
  const qrMatrix = useOnDemand(qrCodes, shown)?.qrMatrix;
  const matrix = useMemo(
    () => (shown ? qrMatrix?.(code.payload) : undefined),
    [shown, qrMatrix, code.payload],
  );
  const title = isWifi ? t`QR code to join this Wi-Fi` : t`QR code for this contact`;
  return (
    <>
      <Row icon={QrCode} color="accent" title={title} onPress={toggle} />
      {shown && (
        <Sheet title={title} onClose={toggle}>
          {matrix === undefined && <Loading />}
          {matrix === null && (
            <Banner tone="warning" message={t`This is too much text for a QR code.`} />
          )}
          {matrix && (
            <>
              <Picture matrix={matrix} label={title} />
              <View>
                <UserText variant="strong" centered numberOfLines={2}>
                  {code.name}
                </UserText>
                <Text variant="label" color="secondary" centered>
                  {isWifi
                    ? t`Point a phone’s camera at it. Anyone who scans it gets the password.`
                    : t`Point a phone’s camera at it. Secrets and additional notes are left out.`}
                </Text>
              </View>
            </>
          )}
        </Sheet>
      )}
    </>
  );
}

/** Black on white in both themes, since many cameras cannot read an inverted code. */
function Picture({ matrix, label }: { matrix: boolean[][]; label: string }): ReactNode {
  const size = matrix.length;
  const squares = matrix.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.picture}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#fff" />
        <Path d={squares.join('')} fill="#000" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    maxWidth: 320,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
