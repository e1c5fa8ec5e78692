/** The headers by which the offline queue and the server understand each other. */
export const HEADERS = {
  /** Request: a UUID. An edit that is sent again with the same one changes nothing. */
  editId: 'idempotency-key',
  /** Request: when the edit was made, by the device's clock. */
  editedAt: 'x-edited-at',
  /** Request: the device's clock at sending, by which the server corrects `editedAt`. */
  deviceTime: 'x-device-time',
  /** Request: the `datedAt` of the edit before this one in the device's queue. */
  follows: 'x-follows',
  /** Request: the `updatedAt` of the record that the editor was looking at. */
  seenVersion: 'x-seen-version',
  /** Answer: when the server takes the edit to have been made. */
  datedAt: 'x-dated-at',
  /** Answer: `won` or `lost`, when the edit met someone else's. */
  conflict: 'x-edit-conflict',
  /** Answer: the comma-separated types of the live events that the call caused. */
  changed: 'x-changed',
} as const;
