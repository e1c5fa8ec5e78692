import { stampsOf } from '@shift/domain/time/entry-times';
import Papa from 'papaparse';
import { on } from './calls';
import { DOOR } from './people';

/** Reads `2027-01-05 09:00-17:00 30`: the day, the times in Berlin and the break. */
export function times(text) {
  const [date, span, breakMin = 0] = text.split(' ');
  const [start, end] = span.split('-');
  return { ...stampsOf({ date, start, end }, 'Europe/Berlin'), breakMin: Number(breakMin) };
}

export function addEntry(manager, member, text, editNote = 'From the paper list') {
  return manager.call('POST /timeentries', { body: { memberId: member.id, ...times(text), editNote } });
}

export function confirmation(...entries) {
  const seen = Object.fromEntries(entries.map(({ id, updatedAt }) => [id, updatedAt]));
  return { body: { ids: Object.keys(seen), seen } };
}

export async function addConfirmed(manager, member, text, editNote) {
  const entry = await addEntry(manager, member, text, editNote);
  await manager.call('POST /timeentries/confirm', confirmation(entry));
  return entry;
}

export function planShift(manager, member, text) {
  const { clockIn: start, clockOut: end } = times(text);
  return manager.call('POST /shifts', { body: { memberId: member.id, start, end } });
}

/** Moves the server's clock to the instant, and punches at the door. */
export function punchAt(world, member, direction, instant) {
  world.clock.set(instant);
  return member.call('POST /timeentries/clock', {
    body: { direction, ...DOOR, accuracy: 10, fixTime: instant },
  });
}

/** Punches in and out at the times, and puts the clock back. */
export async function work(world, member, text) {
  const now = world.clock.now();
  await punchAt(world, member, 'in', times(text).clockIn);
  const entry = await punchAt(world, member, 'out', times(text).clockOut);
  world.clock.set(now);
  return entry;
}

/** The lines of a CSV file, each by its column titles. */
export function linesOf(csv) {
  const { data, errors } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  if (errors.length > 0) throw new Error(JSON.stringify(errors));
  return data;
}

export const detailOf = (entry, viewer) => viewer.call('GET /timeentries/:id', on(entry));
