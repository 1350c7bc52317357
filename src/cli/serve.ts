import path from 'node:path';
import { startServer } from './server';
import { report } from './terminal';

export interface ServeOptions {
  port: number;
  open: boolean;
  googleClientId?: string;
}

async function openBrowser(url: string): Promise<void> {
  const { default: open } = await import('open');
  // A machine without a browser is no failure: the address is on the screen.
  (await open(url)).on('error', () => undefined);
}

export async function serve({ port, open, googleClientId }: ServeOptions): Promise<void> {
  const root = path.resolve(import.meta.dirname, '../web');
  const { url } = await startServer({ port, root, config: { googleClientId } });
  process.stdout.write(`Secure Notes is at ${url} (Ctrl+C stops it)\n`);
  if (open) await openBrowser(url).catch(() => report(`Open ${url} in your browser.`));
}
