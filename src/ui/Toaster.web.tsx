import { useLingui } from '@lingui/react/macro';
import { Toaster as BurntToaster } from 'burnt/web';
import type { ReactNode } from 'react';
import { useTheme } from './theme';
import { fonts, radius, type } from './tokens';

const ABOVE_TAB_BAR = 80;

export function Toaster(): ReactNode {
  const { t } = useLingui();
  const { colors, direction } = useTheme();
  return (
    <BurntToaster
      dir={direction}
      position="bottom-center"
      offset={ABOVE_TAB_BAR}
      mobileOffset={{ bottom: ABOVE_TAB_BAR }}
      visibleToasts={1}
      containerAriaLabel={t`Messages`}
      toastOptions={{
        style: {
          insetInline: 0,
          width: 'fit-content',
          maxWidth: 'calc(100vw - 32px)',
          marginInline: 'auto',
          gap: 10,
          padding: '10px 20px',
          border: 0,
          borderRadius: radius.sheet,
          background: colors.text,
          color: colors.ground,
          fontFamily: fonts.text,
          fontSize: type.body.fontSize,
          pointerEvents: 'none',
        },
      }}
    />
  );
}
