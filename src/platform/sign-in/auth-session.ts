/** The part of signing in with expo-auth-session that iOS and browsers share. */
import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { SyncError } from '../../core/sync/errors';
import type { SignInOptions } from '../../core/sync/ports';
import { DRIVE_SCOPE, type GoogleEndpoints } from './google';

/** A plain request: Expo's Google provider would add the profile and email scopes. */
export const driveRequest = (
  config: AuthRequestConfig,
  { chooseAccount, hint }: SignInOptions,
): AuthRequest =>
  new AuthRequest({
    ...config,
    scopes: [DRIVE_SCOPE],
    prompt: chooseAccount ? Prompt.SelectAccount : undefined,
    extraParams: hint && !chooseAccount ? { login_hint: hint } : {},
  });

/** Shows Google's page, and resolves with the parameters that it sent back. */
export async function askUser(
  request: AuthRequest,
  { authorization }: GoogleEndpoints,
): Promise<Record<string, string>> {
  const result = await request.promptAsync({ authorizationEndpoint: authorization });
  if (result.type === 'success') return result.params;
  if (result.type !== 'error') throw new SyncError('cancelled');
  const code = result.error?.code;
  if (code === 'access_denied') throw new SyncError('permission-withheld');
  throw new SyncError('failed', { cause: new Error(`Sign-in ended with ${code}.`) });
}

/** A user can grant less than was asked. No `scope` means all of it (RFC 6749, section 5.1). */
export function requireDriveScope(granted: string | undefined): void {
  if (granted !== undefined && !granted.split(' ').includes(DRIVE_SCOPE)) {
    throw new SyncError('permission-withheld');
  }
}
