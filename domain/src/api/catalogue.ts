import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { assistantEndpoints } from './assistant';
import { businessEndpoints } from './businesses';
import { checklistEndpoints } from './checklists';
import { clockEndpoints } from './clock';
import { dashboardEndpoints } from './dashboard';
import { demoEndpoints } from './demo';
import { eventEndpoints } from './events';
import { itemEndpoints } from './items';
import { kioskEndpoints } from './kiosk';
import { memberEndpoints } from './members';
import { notificationEndpoints } from './notifications';
import { orderEndpoints } from './orders';
import { requestEndpoints } from './requests';
import { shiftEndpoints } from './shifts';
import { shoppingEndpoints } from './shopping';
import { stockFileEndpoints } from './stock-files';
import { stocktakeEndpoints } from './stocktakes';
import { timeEntryEndpoints } from './time-entries';
import { timeReportEndpoints } from './time-reports';
import { weatherEndpoints } from './weather';

/** Every call of the HTTP API. */
export const endpoints = {
  ...accountEndpoints,
  ...businessEndpoints,
  ...notificationEndpoints,
  ...demoEndpoints,
  ...memberEndpoints,
  ...dashboardEndpoints,
  ...itemEndpoints,
  ...stocktakeEndpoints,
  ...shoppingEndpoints,
  ...orderEndpoints,
  ...stockFileEndpoints,
  ...clockEndpoints,
  ...kioskEndpoints,
  ...timeEntryEndpoints,
  ...timeReportEndpoints,
  ...shiftEndpoints,
  ...requestEndpoints,
  ...checklistEndpoints,
  ...eventEndpoints,
  ...weatherEndpoints,
  ...assistantEndpoints,
};

type Catalogue = typeof endpoints;
export type EndpointName = keyof Catalogue;

type Part = 'params' | 'query' | 'body';
type PartsOf<Name extends EndpointName> = Extract<keyof Catalogue[Name], Part>;

/** What a caller sends. */
export type Input<Name extends EndpointName> = { [P in PartsOf<Name>]: z.input<Catalogue[Name][P]> };

/** The same after validation, with defaults filled in. */
export type Parsed<Name extends EndpointName> = { [P in PartsOf<Name>]: z.output<Catalogue[Name][P]> };

/** The body as a client sends it. `BodyOf` is the same after the server has checked it. */
export type SentBody<Name extends EndpointName> = Input<Name> extends { body: infer Body } ? Body : never;

export type BodyOf<Name extends EndpointName> = Catalogue[Name] extends { body: infer Body }
  ? z.output<Body>
  : never;
export type QueryOf<Name extends EndpointName> = Catalogue[Name] extends { query: infer Query }
  ? z.output<Query>
  : never;

export type Answer<Name extends EndpointName> = Catalogue[Name] extends {
  answer: infer Schema extends z.ZodType;
}
  ? z.output<Schema>
  : void;

export type FileEndpointName = {
  [Name in EndpointName]: Catalogue[Name] extends { answer: 'file' } ? Name : never;
}[EndpointName];
export type UploadEndpointName = {
  [Name in EndpointName]: Catalogue[Name] extends { upload: true } ? Name : never;
}[EndpointName];
