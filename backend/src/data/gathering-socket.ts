import { Socket } from 'node:net';

/** Stays corked until the running code waits, so that queries which are sent together cost one system call. */
export class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
