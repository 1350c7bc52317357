import { t } from '@lingui/core/macro';
import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';
import { failureMessage } from '../locale/failures';

function show(title: string, preset: 'done' | 'error', duration: number): void {
  void toast({ title, preset, duration, haptic: 'none' });
  // Android's toasts and the browser's are announced by themselves.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
}

export const toastDone = (title: string): void => show(title, 'done', 1.5);
export const toastProblem = (title: string): void => show(title, 'error', 5);

/** For `.catch` on a write that has no form to show its failure in. */
export const toastFailure = (error: unknown): void => toastProblem(failureMessage(error));

export const toastCopy = (succeeded: boolean): void =>
  succeeded ? toastDone(t`Copied`) : toastProblem(t`Could not copy. Try again.`);
