import { fork } from 'node:child_process';
import { join } from 'node:path';

/** Runs the real backend in a process of its own, which ends with Jest's. */
export default async function startBackend() {
  const backend = fork(join(__dirname, 'backend.mts'), { execArgv: ['--import', 'tsx'] });
  process.env.TEST_API_URL = await new Promise((resolve, reject) => {
    backend.once('message', resolve).once('exit', () => reject(new Error('The backend did not start.')));
  });
  backend.channel.unref();
  backend.unref();
}
