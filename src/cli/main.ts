/** The `secure-notes` command. Each subcommand is imported only when it runs. */
import { InvalidArgumentError, Option, program } from 'commander';
import { description, version } from '../../package.json';
import { codeOf } from './failure';
import type { ServeOptions } from './serve';
import { report } from './terminal';

/** A browser keeps notes per origin, so another port would show an empty app. */
const DEFAULT_PORT = 7326;

const wholeNumber =
  (least: number, most: number) =>
  (text: string): number => {
    if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
  };

function fail(error: unknown): void {
  report(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

process.stdout.on('error', (error) => {
  // A reader such as `head` closes the pipe once it has enough.
  if (codeOf(error) !== 'EPIPE') fail(error);
  process.exit();
});
process.stderr.on('error', () => undefined);

program
  .name('secure-notes')
  .description(description)
  .version(version)
  .configureOutput({ outputError: (message) => report(message.trim()) });

program
  .command('serve', { isDefault: true })
  .description('serve the app on localhost and open it (the default)')
  .option('--port <number>', 'each port keeps its own notes', wholeNumber(0, 65535), DEFAULT_PORT)
  .option('--no-open', 'do not open a browser')
  .addOption(
    new Option('--google-client-id <id>', 'web OAuth client for Google Drive sync').env(
      'GOOGLE_WEB_CLIENT_ID',
    ),
  )
  .action(async (options: ServeOptions) => (await import('./serve')).serve(options));

program.parseAsync().catch(fail);
