import type { Point } from '../clock/places';

const DEGREES = String.raw`(-?\d{1,3}[.,]\d+)°?\s*([NSEW])?`;
const PAIR = new RegExp(String.raw`(?<![\d.-])${DEGREES}[\s,;]+${DEGREES}(?![\d°]|\s*[a-z])`, 'i');

const degreesOf = (digits = '', side = ''): number =>
  Number(digits.replace(',', '.')) * (/[SW]/i.test(side) ? -1 : 1);

/** Finds latitude and longitude in what a map app copies: the bare pair, or a link that holds it. */
export function parseCoordinates(typed: string): Point | null {
  const match = PAIR.exec(typed.replaceAll('−', '-'));
  if (!match) return null;
  const point = { lat: degreesOf(match[1], match[2]), lng: degreesOf(match[3], match[4]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}
