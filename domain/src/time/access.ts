import { can, type Authority } from '../permissions';

export interface Viewer extends Authority {
  id: string;
}

/** Entries, their history, their positions and the corrections to them. */
export function maySeeHoursOf(viewer: Viewer, memberId: string): boolean {
  return viewer.id === memberId || can(viewer, 'time');
}

export function maySeePayOf(viewer: Viewer, memberId: string): boolean {
  return viewer.id === memberId || can(viewer, 'wages');
}

/** Only the owner sets their own wage or confirms their own hours. */
export function maySettlePayOf(viewer: Viewer, memberId: string): boolean {
  return viewer.id !== memberId || viewer.role === 'owner';
}
