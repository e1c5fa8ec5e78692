import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { id } from './fields';

/** A WMO weather code. */
const code = z.number().nullable();

const weather = z.object({
  current: z.object({ temperatureC: z.number(), code }),
  days: z.array(z.object({ date: z.string(), code, minC: z.number(), maxC: z.number() })),
  fetchedAt: z.string(),
  /** Made up, for a sample business. */
  isSample: z.boolean(),
});
export type Weather = z.output<typeof weather>;
export type Forecast = Pick<Weather, 'current' | 'days'>;

export const weatherEndpoints = {
  'GET /weather': {
    summary: 'The weather at the business, now and for a week. At most an hour old',
    query: z.object({ businessId: id.optional() }),
    answer: weather,
  },
} satisfies Endpoints;
