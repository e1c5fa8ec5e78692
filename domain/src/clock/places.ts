export interface Point {
  lat: number;
  lng: number;
}

export interface Fence extends Point {
  radiusM: number;
}

/** Metres on a flat plane, which is exact enough to draw a neighbourhood. */
export interface Offset {
  east: number;
  north: number;
}

export interface Bounds {
  southWest: Point;
  northEast: Point;
}

const METRES_PER_DEGREE = 111_319.5;

const metresPerDegreeEast = ({ lat }: Point): number => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export function movedBy(origin: Point, { east, north }: Offset): Point {
  return {
    lat: origin.lat + north / METRES_PER_DEGREE,
    lng: origin.lng + east / metresPerDegreeEast(origin),
  };
}

export function offsetFrom(origin: Point, point: Point): Offset {
  return {
    east: (point.lng - origin.lng) * metresPerDegreeEast(origin),
    north: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The smallest box that holds all the circles. */
export function boundsAround(circles: readonly Fence[]): Bounds {
  const corners = circles.flatMap((circle) =>
    [-circle.radiusM, circle.radiusM].map((metres) => movedBy(circle, { east: metres, north: metres })),
  );
  const extreme = (pick: (...values: number[]) => number): Point => ({
    lat: pick(...corners.map(({ lat }) => lat)),
    lng: pick(...corners.map(({ lng }) => lng)),
  });
  return { southWest: extreme(Math.min), northEast: extreme(Math.max) };
}

export function centreOf({ southWest, northEast }: Bounds): Point {
  return { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
}
