import { stagedRoute } from '../http/guards';
import type { Route } from '../http/route';
import { notFound } from '../services/refusal';
import { weatherAt } from '../services/weather';

export const weatherRoutes: Route[] = [
  stagedRoute('GET /weather', 'member', ({ server, business }, { query: { businessId = business.id } }) => {
    if (businessId !== business.id) throw notFound();
    return weatherAt(server, business);
  }),
];
