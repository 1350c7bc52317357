/** Google's two sign-in endpoints: the account chooser and the token exchange. */
import { createHash } from 'node:crypto';
import { chooserPage } from './chooser-page';
import { Folder, newToken } from './folder';
import { json } from './replies';

export const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
export const EMAILS = ['personal@example.com', 'work@example.com'];
export const CLIENTS = {
  web: '1-web.apps.googleusercontent.com',
  ios: '1-ios.apps.googleusercontent.com',
};

const LIFETIME_SECONDS = 3599;

const refused = (error, description, status = 400) =>
  json({ error, error_description: description }, status);

function requestProblem(query) {
  const client = query.get('client_id');
  if (!Object.values(CLIENTS).includes(client)) return 'invalid_client';
  const allowed =
    client === CLIENTS.web
      ? /^http:\/\/(localhost|127\.0\.0\.1):\d+\/signed-in\.html$/
      : /^com\.googleusercontent\.apps\.1-ios:\/[^/]/;
  if (!allowed.test(query.get('redirect_uri'))) return 'redirect_uri_mismatch';
  if (!query.get('scope')) return 'invalid_request';
  const flows = client === CLIENTS.web ? ['code', 'token'] : ['code'];
  return flows.includes(query.get('response_type')) ? undefined : 'unsupported_response_type';
}

export class Accounts {
  all = new Map(
    EMAILS.map((email, index) => [email, { email, id: `10${index}`, folder: new Folder() }]),
  );

  private codes = new Map();
  private accessTokens = new Map();
  private refreshTokens = new Map();

  constructor(private now) {}

  issueToken(email = EMAILS[0], scope = SCOPE) {
    const token = newToken();
    this.accessTokens.set(token, { email, scope, until: this.now() + LIFETIME_SECONDS * 1000 });
    return token;
  }

  expireAccessTokens() {
    this.accessTokens.clear();
  }

  /** The user removes the app's access in their Google account. */
  revoke(email) {
    for (const grants of [this.accessTokens, this.refreshTokens]) {
      for (const [token, grant] of grants) if (grant.email === email) grants.delete(token);
    }
  }

  grantOf(authorization) {
    const grant = this.accessTokens.get(/^Bearer (.+)$/.exec(authorization)?.[1]);
    return grant?.until > this.now() ? grant : undefined;
  }

  /** GET shows the chooser, which posts `account`, `allow` or `cancel` to the same address. */
  authorize({ method, query, body }) {
    const problem = requestProblem(query);
    if (problem) return { status: 400, body: `Error 400: ${problem}` };
    if (method === 'GET') return chooserPage(EMAILS);
    const answer = new URLSearchParams(this.consent(query, new URLSearchParams(body.toString())));
    if (query.has('state')) answer.set('state', query.get('state'));
    const separator = query.get('response_type') === 'token' ? '#' : '?';
    return { status: 302, headers: { location: query.get('redirect_uri') + separator + answer } };
  }

  exchange({ body }) {
    const form = new URLSearchParams(body.toString());
    const client = form.get('client_id');
    if (client === CLIENTS.web && !form.get('client_secret')) {
      return refused('invalid_request', 'client_secret is missing.');
    }
    if (client !== CLIENTS.ios) return refused('invalid_client', 'Unauthorized', 401);
    if (form.get('grant_type') === 'authorization_code') return this.redeem(form);
    if (form.get('grant_type') !== 'refresh_token') return refused('unsupported_grant_type', '');
    const grant = this.refreshTokens.get(form.get('refresh_token'));
    return grant
      ? json(this.tokenAnswer(grant))
      : refused('invalid_grant', 'Token has been expired or revoked.');
  }

  private consent(query, form) {
    const email = form.get('account');
    if (!this.all.has(email)) return { error: 'access_denied' };
    const grant = { email, scope: form.has('allow') ? query.get('scope') : 'openid' };
    if (query.get('response_type') === 'token') return this.tokenAnswer(grant);
    const code = newToken();
    this.codes.set(code, { grant, query });
    return { code, scope: grant.scope };
  }

  private redeem(form) {
    const { grant, query } = this.codes.get(form.get('code')) ?? {};
    this.codes.delete(form.get('code'));
    const differs = (name) => query.get(name) !== form.get(name);
    if (!grant || ['client_id', 'redirect_uri'].some(differs)) {
      return refused('invalid_grant', 'Bad Request');
    }
    // Stricter than Google, which also takes a plain challenge or none (RFC 7636, section 4.6).
    const verifier = form.get('code_verifier') ?? '';
    if (createHash('sha256').update(verifier).digest('base64url') !== query.get('code_challenge')) {
      return refused('invalid_grant', 'Invalid code verifier.');
    }
    const refreshToken = newToken();
    this.refreshTokens.set(refreshToken, grant);
    return json({ ...this.tokenAnswer(grant), refresh_token: refreshToken });
  }

  private tokenAnswer({ email, scope }) {
    const token = this.issueToken(email, scope);
    return { access_token: token, token_type: 'Bearer', expires_in: LIFETIME_SECONDS, scope };
  }
}
