import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const APP_PORT = '8081';
const { PORT = '3000', API_URL = `http://127.0.0.1:${PORT}` } = process.env;
const appUrl = `http://localhost:${APP_PORT}`;
const { resolve } = createRequire(import.meta.url);

const backend = spawn(
  process.execPath,
  [
    resolve('tsx/cli'),
    'watch',
    '--clear-screen=false',
    '--env-file-if-exists=.env',
    'backend/src/cli/serve.ts',
  ],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { CORS_ORIGINS: appUrl, PUBLIC_URL: appUrl, ...process.env, PORT },
  },
);
const app = spawn(process.execPath, [resolve('expo/bin/cli'), 'start', '--port', APP_PORT], {
  cwd: 'frontend',
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, API_URL },
});

const stopBoth = (): void => [backend, app].forEach((child) => child.kill());
backend.on('exit', stopBoth);
app.on('exit', stopBoth);
process.on('SIGTERM', stopBoth);
