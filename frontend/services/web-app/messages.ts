/** Unasked, a new worker waits until every tab of the app is closed. */
export type MessageToWorker = 'takeOver';

export interface MessageToPage {
  /** The screen of a notification that was tapped. */
  open: string;
}
