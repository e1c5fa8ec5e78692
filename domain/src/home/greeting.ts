import type { LocalTime } from '../calendar';

/** In a restaurant, the small hours still belong to the evening. */
export function partOfDay(time: LocalTime): 'morning' | 'day' | 'evening' {
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '11:00' ? 'morning' : 'day';
}

export const firstNameOf = (name: string): string => name.replace(/\s.*/s, '');
