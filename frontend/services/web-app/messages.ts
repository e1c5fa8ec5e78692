/** `takeOverIfAlone` is obeyed only when no other tab still runs the old version. */
export type MessageToWorker = 'takeOver' | 'takeOverIfAlone';

export interface MessageToPage {
  /** The screen of a notification that was tapped. */
  open: string;
}
