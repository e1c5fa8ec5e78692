import { Worker } from 'node:worker_threads';
import { stopSignal } from './stop-signal';

/**
 * Left alone, Node sizes its heap by the machine, and lets garbage grow to several times what is in use. A program
 * can set that size only for a thread. Node's own heap options, if the operator gives any, go before these.
 */
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1024 };

/** Runs the server in a thread of its own until SIGTERM or Ctrl+C, and ends as that ends. */
export function launchServer(): void {
  const thread = new Worker(new URL('serve.js', import.meta.url), { resourceLimits: HEAP });
  void stopSignal().then(() => thread.postMessage('stop'));
  thread.once('exit', (code) => (process.exitCode = code));
}
