/**
 * The first tap of a double tap often changes the screen, and the second then lands on whatever has
 * moved under the finger: Edit after Save, or the next row's Restore.
 */
import { Platform, type GestureResponderEvent } from 'react-native';

/** Android's own limits for a double tap are 300 ms and 100 points. This one must be on the spot. */
const MILLISECONDS = 300;
const POINTS = 16;

/** `detail` is a browser's count of clicks. A press by key or screen reader may have none of these. */
type Tap = Partial<Record<'detail' | 'pageX' | 'pageY' | 'timestamp', number>>;

let last: Tap & { control?: string } = {};

function follows(
  first: Tap,
  { detail = 0, pageX = NaN, pageY = NaN, timestamp = NaN }: Tap,
): boolean {
  if (Platform.OS === 'web') return detail > 1;
  const distance = Math.hypot(pageX - (first.pageX ?? NaN), pageY - (first.pageY ?? NaN));
  return timestamp - (first.timestamp ?? NaN) < MILLISECONDS && distance < POINTS;
}

/** Whether this press ends a double tap that began on another control. */
export function isStrayTap(control: string, event: GestureResponderEvent | undefined): boolean {
  const { detail, pageX, pageY, timestamp }: Tap = event?.nativeEvent ?? {};
  const tap = { detail, pageX, pageY, timestamp };
  if (control !== last.control && follows(last, tap)) return true;
  last = { ...tap, control };
  return false;
}
