import { t } from '@lingui/core/macro';
import { failureMessage } from '../locale/failures';
import { showToast } from './show-toast';

export const toastDone = (title: string): void =>
  showToast({ title, preset: 'done', duration: 1.5 });
export const toastProblem = (title: string): void =>
  showToast({ title, preset: 'error', duration: 5 });

/** For `.catch` on a write that has no form to show its failure in. */
export const toastFailure = (error: unknown): void => toastProblem(failureMessage(error));

export const toastCopy = (succeeded: boolean): void =>
  succeeded ? toastDone(t`Copied`) : toastProblem(t`Could not copy. Try again.`);
