import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres-server';

const postgres = await startPostgres('-c fsync=off');
// Ctrl+C ends the tests, and must leave this process to stop the server.
process.on('SIGINT', () => {});
const { status } = spawnSync('npm', ['run', 'test:api', '--', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.remove();
process.exitCode = status ?? 1;
