import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { layoutDirection } from './direction';
import type { OverlayProps } from './Overlay';
import { useTheme } from './theme';

export const OverlayHost = ({ children }: { children: ReactNode }): ReactNode => children;

/** The browser's modal keeps the focus inside, closes on Escape, and gives the focus back. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const { direction } = useTheme();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <View {...layoutDirection(direction)} style={{ flex: 1 }}>
        {children}
      </View>
    </Modal>
  );
}
