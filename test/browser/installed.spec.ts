import { appendFileSync, cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { writeServiceWorker } from '../../scripts/service-worker.mjs';
import { startServer } from '../../src/cli/server';
import { expect, test } from './fixtures';
import { DESKTOP } from './profile';
import { button, createNote, input, openTab, save, text } from './steps';

const serviceWorkers = 'allow';

const untilKept = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
const hasWaitingWorker = (page) =>
  page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
const versionOf = (page) => page.evaluate(() => window.version);

/** Turns the site into another build, whose start-up script has another name. */
async function release(site, version) {
  const index = path.join(site, 'index.html');
  const html = readFileSync(index, 'utf8');
  const [script] = html.match(/_expo\S+\/index-\w+\.js/);
  const renamed = script.replace(/\w+\.js$/, `${String(version).repeat(32)}.js`);
  renameSync(path.join(site, script), path.join(site, renamed));
  appendFileSync(path.join(site, renamed), `\nwindow.version = ${version};`);
  writeFileSync(index, html.replace(script, renamed));
  await writeServiceWorker(site);
}

test('the app installs, and works with its server stopped and the network off', async ({
  launch,
  serve,
}) => {
  const server = await serve();
  const profile = await launch({ url: server.url, serviceWorkers });
  await untilKept(profile.page);
  const session = await profile.context.newCDPSession(profile.page);
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await server.close();

  const page = await profile.restart((page) => page.context().setOffline(true));
  await createNote(page, 'Vehicle', 'Family car', { 'Plate number': 'ABC 1234' });
  await page.reload();
  await expect(text(page, 'ABC 1234')).toBeVisible();
  await page.goto(`${server.url}/search`);
  await page.getByRole('searchbox').fill('سيارة');
  await expect(page.getByTestId('search-result')).toHaveText(/Family car/);
  await page.goto(`${server.url}/settings/shortcuts`);
  await expect(page.getByRole('switch')).toBeVisible();

  const signedIn = await page.goto(`${server.url}/signed-in.html?state=1`);
  expect(await signedIn.text()).toBe(readFileSync('public/signed-in.html', 'utf8'));
  await expect(page.goto(`${server.url}/config.json`)).rejects.toThrow();
});

test('the kept page may reach Google once the server was started for that', async ({
  launch,
  serve,
}) => {
  const first = await serve();
  const { page } = await launch({ url: first.url, serviceWorkers });
  await untilKept(page);
  await first.close();
  const port = Number(new URL(first.url).port);
  const second = await startServer({ port, root: 'dist/web', config: { googleClientId: 'id' } });
  await page.reload().finally(second.close);
  const offline = await page.reload();
  expect(offline.headers()['content-security-policy']).toContain('https://www.googleapis.com');
  await expect(text(page, 'No notes yet')).toBeVisible();
});

test('an update waits during an edit, and comes by choice or at the next start', async ({
  launch,
}, info) => {
  const site = info.outputPath('site');
  cpSync('dist/web', site, { recursive: true });
  const server = await startServer({ port: 0, root: site });
  let profile;
  try {
    profile = await launch({ url: server.url, serviceWorkers, viewport: DESKTOP });
    const { page } = profile;
    await untilKept(page);
    await button(page, 'New note').click();
    await button(page, 'Blank').click();
    await input(page, 'Title').fill('Half typed');

    await release(site, 2);
    await page.evaluate(() => dispatchEvent(new Event('focus')));
    await expect.poll(() => hasWaitingWorker(page)).toBe(true);
    await openTab(page, 'Notes');
    await expect(button(page, 'Update now')).toBeHidden();
    await save(page);
    expect(await versionOf(page)).toBeUndefined();
    await Promise.all([page.waitForEvent('load'), button(page, 'Update now').click()]);
    await expect(page.getByRole('heading', { name: 'Half typed' })).toBeVisible();
    expect(await versionOf(page)).toBe(2);

    await release(site, 3);
    await page.reload();
    expect(await versionOf(page)).toBe(3);
    const kept = () => page.evaluate(async () => (await fetch('/index.html')).text());
    await expect.poll(kept).toContain('3'.repeat(32));
    await expect(button(page, 'Update now')).toBeHidden();
  } finally {
    await server.close();
  }
  expect(await versionOf(await profile.restart())).toBe(3);
});
