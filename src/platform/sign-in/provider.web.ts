/** Browsers: the token flow in a popup, since Google exchanges a web client's code only with a secret. */
import { ResponseType } from 'expo-auth-session';
import { SyncError } from '../../core/sync/errors';
import { askUser, driveRequest, requireDriveScope } from './auth-session';
import type { CreateProvider } from './google';

/** A static page (public/), because a second copy of the app could not open the database. */
const RETURN_PAGE = '/signed-in.html';

function explainBlockedPopup(cause: unknown): never {
  const blocked = (cause as { code?: string }).code === 'ERR_WEB_BROWSER_BLOCKED';
  throw blocked ? new SyncError('popup-blocked', { cause }) : cause;
}

export const createProvider: CreateProvider = (clientId, endpoints) => ({
  async authorize(options) {
    // The popup would only show the browser's own error page.
    if (!navigator.onLine) throw new SyncError('offline');
    const redirectUri = location.origin + RETURN_PAGE;
    const config = { clientId, redirectUri, responseType: ResponseType.Token, usePKCE: false };
    const answer = await askUser(driveRequest(config, options), endpoints).catch(
      explainBlockedPopup,
    );
    requireDriveScope(answer.scope);
    if (!answer.access_token) throw new SyncError('failed');
    return { accessToken: answer.access_token, lifetimeSeconds: Number(answer.expires_in) };
  },
});
