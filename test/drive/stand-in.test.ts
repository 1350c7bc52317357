/** Checks the stand-in with Google's own client, which was not written to agree with it. */
import { auth, drive } from '@googleapis/drive';
import { createHash, randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { CLIENTS, EMAILS, SCOPE } from './accounts';
import { chooseAccount } from './choose-account';
import { startStandIn } from './stand-in';

const IOS_REDIRECT = 'com.googleusercontent.apps.1-ios:/oauthredirect';

let standIn;
beforeEach(async () => (standIn = await startStandIn()));
afterEach(() => standIn.close());

const oauth = (clientId = CLIENTS.ios, redirectUri = IOS_REDIRECT) =>
  new auth.OAuth2({
    clientId,
    redirectUri,
    // Its own choice, node-fetch, is loaded by an `import()` that Jest cannot run.
    transporterOptions: { fetchImplementation: fetch },
    endpoints: {
      oauth2AuthBaseUrl: standIn.endpoints.authorization,
      oauth2TokenUrl: standIn.endpoints.token,
    },
  });

function withToken(token = standIn.accounts.issueToken()) {
  const client = oauth();
  client.setCredentials({ access_token: token });
  return client;
}

/** Every call goes through here: without `rootUrl` on the call itself, uploads go to Google. */
async function call(name, parameters, { client = withToken(), ...options } = {}) {
  const [resource, method] = name.split('.');
  const api = drive({ version: 'v3', auth: client });
  const settings = { ...options, retry: false, rootUrl: `${standIn.endpoints.api}/` };
  return (await api[resource][method](parameters, settings)).data;
}

const create = (bytes, metadata = {}) =>
  call('files.create', {
    requestBody: { name: 'vault.enc', parents: ['appDataFolder'], ...metadata },
    media: { mimeType: 'application/octet-stream', body: Readable.from([Buffer.from(bytes)]) },
    fields: 'id,size,md5Checksum',
  });

const list = (parameters?, options?) =>
  call('files.list', { spaces: 'appDataFolder', ...parameters }, options);

const failure = (promise) =>
  promise.then(
    () => 'no failure',
    ({ response: { status, data } }) => `${status} ${data.error.errors?.[0].reason ?? data.error}`,
  );

async function signIn(client, { verifier } = {}) {
  const { codeVerifier, codeChallenge } = await client.generateCodeVerifierAsync();
  const address = client.generateAuthUrl({
    scope: SCOPE,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
  });
  const returned = new URL(await chooseAccount(address, { account: EMAILS[1] }));
  const code = returned.searchParams.get('code');
  return (await client.getToken({ code, codeVerifier: verifier ?? codeVerifier })).tokens;
}

test('stores, describes, renames and deletes binary content', async () => {
  const bytes = randomBytes(300_000);
  const { id: fileId, ...rest } = await create(bytes);
  const md5Checksum = createHash('md5').update(bytes).digest('hex');
  expect(rest).toEqual({ size: '300000', md5Checksum });
  const got = await call('files.get', { fileId, alt: 'media' }, { responseType: 'arraybuffer' });
  expect(Buffer.from(got).equals(bytes)).toBe(true);
  await call('files.update', { fileId, requestBody: { name: 'other' } });
  expect((await list({ q: "name = 'vault.enc'" })).files).toEqual([]);
  expect((await list()).files).toMatchObject([{ id: fileId, name: 'other' }]);
  await call('files.delete', { fileId });
  expect(await failure(call('files.get', { fileId }))).toBe('404 notFound');
});

test('allows duplicate names, and gives a page token only when the mask names it', async () => {
  const ids = [(await create('a')).id, (await create('b')).id];
  const first = await list({ pageSize: 1 });
  const second = await list({ pageToken: first.nextPageToken });
  expect([...first.files, ...second.files].map(({ id }) => id)).toEqual(ids);
  expect(second.nextPageToken).toBeUndefined();
  expect(await list({ pageSize: 1, fields: 'files(id)' })).toEqual({ files: [{ id: ids[0] }] });
});

test('lets lists lag behind writes', async () => {
  const catchUp = standIn.folder().lagLists();
  await create('a');
  expect((await list()).files).toHaveLength(0);
  catchUp();
  expect((await list()).files).toHaveLength(1);
});

test('refuses what Drive refuses, in bodies that the client reads', async () => {
  const { ids } = await call('files.generateIds', { count: 1, space: 'appDataFolder' });
  const { id: fileId } = await create('a', { id: ids[0] });
  const update = (requestBody) => call('files.update', { fileId, requestBody });
  const unscoped = withToken(standIn.accounts.issueToken(EMAILS[0], 'openid'));
  expect(await failure(create('a', { id: fileId }))).toBe('409 duplicate');
  expect(await failure(update({ parents: ['appDataFolder'] }))).toBe('403 fieldNotWritable');
  expect(await failure(update({ trashed: true }))).toBe('403 notSupportedForAppDataFolderFiles');
  expect(await failure(call('about.get', {}))).toBe('400 required');
  expect(await failure(list({}, { client: withToken('stale') }))).toBe('401 authError');
  expect(await failure(list({}, { client: unscoped }))).toBe('403 insufficientPermissions');
  standIn.folder().quota = 1;
  await expect(create('b')).rejects.toThrow("The user's Drive storage quota has been exceeded.");
});

test('signs in with PKCE and refreshes, until the user revokes access', async () => {
  const client = oauth();
  const { refresh_token, scope } = await signIn(client);
  expect(scope).toBe(SCOPE);
  client.setCredentials({ refresh_token });
  const about = () => call('about.get', { fields: 'user(emailAddress)' }, { client });
  expect(await about()).toEqual({ user: { emailAddress: EMAILS[1] } });
  standIn.accounts.revoke(EMAILS[1]);
  client.setCredentials({ refresh_token });
  expect(await failure(about())).toBe('400 invalid_grant');
});

test('exchanges no code with a wrong verifier, nor for a web client without a secret', async () => {
  expect(await failure(signIn(oauth(), { verifier: 'x'.repeat(43) }))).toBe('400 invalid_grant');
  const web = oauth(CLIENTS.web, 'http://localhost:1/signed-in.html');
  expect(await failure(signIn(web))).toBe('400 invalid_request');
});
