/** The WMO codes that Open-Meteo sends. */
const CODES = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 65, 80, 81, 82],
  freezingRain: [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

export type Sky = keyof typeof CODES;

export function skyOf(code: number | null): Sky | undefined {
  return (Object.keys(CODES) as Sky[]).find((sky) => code !== null && CODES[sky].includes(code));
}
