import type * as Burnt from 'burnt';
import { requireOptionalNativeModule } from 'expo';
import { AccessibilityInfo, Platform } from 'react-native';
import { drawToast, type Toast } from './drawn-toast';

/** On iOS burnt throws as it loads in a build without its module, such as Expo Go. */
const hasNativeToast = (): boolean =>
  // eslint-disable-next-line lingui/no-unlocalized-strings -- a module's name
  Platform.OS === 'android' || requireOptionalNativeModule('Burnt') !== null;

/**
 * The system's toast is for a word or two. iOS cuts it off at one line, and Android at two lines and
 * two seconds, since burnt passes milliseconds where Android takes only "short" or "long".
 */
export function showToast(toast: Toast): void {
  const isNative = toast.preset === 'done' && hasNativeToast();
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  if (isNative) void (require('burnt') as typeof Burnt).toast({ ...toast, haptic: 'none' });
  else drawToast(toast);
  // Android's own toasts are announced by themselves.
  if (!isNative || Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.title);
}
