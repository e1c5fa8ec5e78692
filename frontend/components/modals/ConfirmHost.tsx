/** Phones ask with the system's own alert, which also shows above an open dialog. */
export function ConfirmHost(): null {
  return null;
}
