import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { networkInterfaces, tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { contentSecurityPolicy } from './content-security-policy';
import { startServer } from './server';

const HASH = '0123456789abcdef0123456789abcdef';
const hasIpv6 = Object.values(networkInterfaces())
  .flat()
  .some(({ address }) => address === '::1');
const folder = mkdtempSync(path.join(tmpdir(), 'secure-notes-server-'));
const root = path.join(folder, 'web');
let server, port;

beforeAll(async () => {
  mkdirSync(root);
  for (const name of ['index.html', 'sw.js', `index-${HASH}.js`, `sqlite.${HASH}.wasm`]) {
    writeFileSync(path.join(root, name), name);
  }
  for (const name of ['private.txt', 'web/.env']) writeFileSync(path.join(folder, name), 'private');
  server = await startServer({ port: 0, root, config: { googleClientId: 'client' } });
  port = Number(new URL(server.url).port);
});

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

async function get(path, options = {}) {
  const sent = request({ host: '127.0.0.1', port, path, agent: false, ...options }).end();
  const [response] = await once(sent, 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

test('the app answers on each address of localhost', async () => {
  expect(server.url).toBe(`http://localhost:${port}`);
  for (const host of hasIpv6 ? ['127.0.0.1', '::1'] : ['127.0.0.1']) {
    expect((await get('/', { host })).body).toBe('index.html');
  }
});

test('a route gets the app, and a missing file gets 404 that is not cached', async () => {
  expect((await get('/notes/42/edit?from=search')).body).toBe('index.html');
  const headers = { 'cache-control': 'no-cache' };
  expect(await get(`/gone-${HASH}.js`)).toMatchObject({ status: 404, headers });
});

test('only files named by their content are cached for good', async () => {
  expect((await get(`/index-${HASH}.js`)).headers['cache-control']).toContain('immutable');
  for (const name of ['/', '/sw.js', '/config.json', '/notes']) {
    expect((await get(name)).headers['cache-control']).toBe('no-cache');
  }
  const { etag } = (await get('/')).headers;
  expect((await get('/', { headers: { 'if-none-match': etag } })).status).toBe(304);
});

test('the app gets its settings, its policy and its WebAssembly, and keeps its sign-in window', async () => {
  expect(JSON.parse((await get('/config.json')).body)).toEqual({ googleClientId: 'client' });
  const { headers } = await get(`/sqlite.${HASH}.wasm`);
  expect(headers['content-type']).toBe('application/wasm');
  expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
  expect(headers).not.toHaveProperty('cross-origin-opener-policy');
});

test.each([
  '/../private.txt',
  '/%2e%2e/private.txt',
  '/..%2fprivate.txt',
  '/.env',
  '/%2Eenv',
  '/%00',
  '/%',
])('%s reaches nothing outside the build', async (address) =>
  expect((await get(address)).body).not.toBe('private'),
);

test('another host name and other methods are refused, and a backwards range is ignored', async () => {
  expect((await get('/', { headers: { host: `localhost.example:${port}` } })).status).toBe(403);
  expect((await get('/', { method: 'POST' })).status).toBe(405);
  expect((await get('/', { headers: { range: 'bytes=5-2' } })).body).toBe('index.html');
});

test.each(hasIpv6 ? ['127.0.0.1', '::1'] : ['127.0.0.1'])(
  'a port taken on %s is reported, and no other is used',
  async (host) => {
    const other = createServer().listen(0, host);
    await once(other, 'listening');
    const { port } = other.address();
    await expect(startServer({ port, root })).rejects.toThrow(`Port ${port} is already in use`);
    other.close();
  },
);

test('the page may call out only once sync is set up, and only to Drive', () => {
  const connect = (config) => contentSecurityPolicy(config).match(/connect-src ([^;]*)/)[1];
  const local = 'http://localhost:9';
  const googleEndpoints = { authorization: `${local}/a`, token: `${local}/t`, api: local };
  expect(connect({ googleEndpoints })).toBe("'self'");
  expect(connect({ googleClientId: 'id' })).toBe("'self' https://www.googleapis.com");
  expect(connect({ googleClientId: 'id', googleEndpoints })).toBe(`'self' ${local}`);
});
