#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { program } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import type { AdminTask } from './admin-tasks';
import { launchServer } from './launch';

const SETTINGS_HELP = `
Settings come from the environment, or from a .env file in the current folder:
  HOST, PORT     where to listen (127.0.0.1 and 3000)
  DATA_DIR       the embedded database, the secret and the backups (./data)
  DATABASE_URL   a PostgreSQL server, in place of the embedded database
  PUBLIC_URL     the address in invite and reset links
The others are in docs/settings.md.`;

// Imported on demand, so that the thread which only waits for the server stays small.
const administer = async (task: AdminTask): Promise<void> => (await import('./administer')).administer(task);

program
  .name(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError()
  .addHelpText('after', SETTINGS_HELP);
program.command('serve').description('serve the app and its API (the default)').action(launchServer);
program
  .command('access-code')
  .description('print a new code that is good for creating one business')
  .action(() => administer({ name: 'access-code' }));
program
  .command('reset-link <email>')
  .description('print a one-time link with which an owner chooses a new password')
  .action((email: string) => administer({ name: 'reset-link', email }));
program
  .command('backup [file]')
  .description('write all data to one file, by default in DATA_DIR/backups')
  .action((file?: string) => administer({ name: 'backup', file: file && resolve(file) }));
program
  .command('restore <file>')
  .description('replace all data by a backup, keeping a copy of what it replaces')
  .action((file: string) => administer({ name: 'restore', file: resolve(file) }));

if (existsSync('.env')) process.loadEnvFile();
const [command = 'serve', ...rest] = process.argv.slice(2);
await program.parseAsync([command, ...rest], { from: 'user' });
