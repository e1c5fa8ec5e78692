/** What the socket announces. An event names what changed; the app then fetches what it may see. */
export type LiveEventType =
  | 'business.changed'
  | 'member.changed'
  | 'notification.created'
  | 'notification.changed'
  | 'shift.changed'
  | 'request.changed'
  | 'absence.changed'
  | 'timeentry.changed'
  | 'payroll.changed'
  | 'correction.changed'
  | 'kiosk.changed'
  | 'inventory.changed'
  | 'area.changed'
  | 'stocktake.changed'
  | 'stocktake.finished'
  | 'shopping.changed'
  | 'supplier.changed'
  | 'order.changed'
  | 'checklist.changed'
  | 'event.changed';

export interface LiveEvent {
  type: LiveEventType;
  /** Null when many records changed at once. */
  id: string | null;
}

/** `resync` tells the app that the server may have missed events. `pong` answers the app's `ping`. */
export type ServerMessage = LiveEvent | { type: 'ready' } | { type: 'pong' } | { type: 'resync' };

export type ClientMessage = { type: 'auth'; token: string } | { type: 'ping' };

export const SOCKET_CLOSE = { notSignedIn: 4401, badMessage: 4400, tooMany: 4429 } as const;
