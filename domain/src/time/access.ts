import { can, type Actor } from '../permissions';

/** Entries, their history, their positions and the corrections to them. */
export function maySeeHoursOf(viewer: Actor, memberId: string): boolean {
  return viewer.id === memberId || can(viewer, 'time');
}

export function maySeePayOf(viewer: Actor, memberId: string): boolean {
  return viewer.id === memberId || can(viewer, 'wages');
}

/** Only the owner sets their own wage or confirms their own hours. */
export function maySettlePayOf(viewer: Actor, memberId: string): boolean {
  return viewer.id !== memberId || viewer.role === 'owner';
}
