import { Platform, type TextStyle, type ViewProps } from 'react-native';
import type { Direction } from './theme';

const onWeb = Platform.OS === 'web';

/** Props for the root of a tree. No restart is needed, unlike with `I18nManager`. */
export const layoutDirection = (direction: Direction): Pick<ViewProps, 'style'> =>
  onWeb ? ({ dir: direction } as ViewProps) : { style: { direction } };

/** Props for text that runs in its `own` direction and lines up with the interface's start. */
export function textDirection(
  own: Direction,
  ui: Direction,
): { dir?: Direction; style: TextStyle } {
  if (onWeb) return { dir: own, style: { textAlign: ui === 'rtl' ? 'right' : 'left' } };
  // On phones `left` means the start of the text's own layout direction.
  return {
    style: { direction: own, writingDirection: own, textAlign: own === ui ? 'left' : 'right' },
  };
}

/** The same for an input, where `left` and `right` are the screen's sides on phones too. */
export function inputDirection(
  own: Direction,
  ui: Direction,
): { dir?: Direction; style: TextStyle } {
  const { dir, style } = textDirection(own, ui);
  return { dir, style: { ...style, textAlign: ui === 'rtl' ? 'right' : 'left' } };
}
