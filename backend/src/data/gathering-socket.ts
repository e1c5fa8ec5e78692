import { Socket } from 'node:net';

/** The driver corks for each prepared query. Uncorking after the turn lets all that follow share its system call. */
export class GatheringSocket extends Socket {
  override uncork(): void {
    setImmediate(() => super.uncork());
  }
}
