/** What Drive's answers mean. */
import { utf8toString } from '@exodus/bytes/utf8.js';
import { isObject } from '../../core/merge/shape';
import { SyncError, type SyncProblem } from '../../core/sync/errors';
import type { HttpResponse } from './transport';

const REASONS = new Map<unknown, SyncProblem>([
  ['rateLimitExceeded', 'busy'],
  ['userRateLimitExceeded', 'busy'],
  ['storageQuotaExceeded', 'drive-full'],
  ['dailyLimitExceeded', 'daily-limit'],
  ['insufficientPermissions', 'permission-withheld'],
  ['insufficientScopes', 'permission-withheld'],
]);

type Fields = Readonly<Record<string, unknown>>;

/** Undefined for anything but a JSON object, such as a proxy's error page. */
function parsed({ body }: HttpResponse): Fields | undefined {
  try {
    const value: unknown = JSON.parse(utf8toString(body));
    return isObject(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

function reasonOf(response: HttpResponse): unknown {
  const error = parsed(response)?.error;
  const first: unknown = isObject(error) && Array.isArray(error.errors) && error.errors[0];
  return isObject(first) ? first.reason : undefined;
}

/** Undefined for a success. */
export function problemOf(response: HttpResponse): SyncProblem | undefined {
  const { status } = response;
  if (status >= 200 && status < 300) return undefined;
  if (status === 401) return 'permission-revoked';
  if (status === 404) return 'not-found';
  const passing = status === 408 || status === 429 || status >= 500;
  return REASONS.get(reasonOf(response)) ?? (passing ? 'busy' : 'failed');
}

export function successful(response: HttpResponse): HttpResponse {
  const problem = problemOf(response);
  if (!problem) return response;
  const cause = new Error(`Drive answered ${response.status} ${String(reasonOf(response) ?? '')}`);
  throw new SyncError(problem, { cause });
}

export const unreadable = (): SyncError =>
  new SyncError('failed', { cause: new Error('The answer is not in the form that Drive uses.') });

export function fieldsOf(response: HttpResponse): Fields {
  const fields = parsed(successful(response));
  if (!fields) throw unreadable();
  return fields;
}
