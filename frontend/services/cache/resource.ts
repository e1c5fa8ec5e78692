import type { Answer, EndpointName, Input } from '@shift/domain/api/catalogue';
import type { Instant } from '@shift/domain/calendar';
import type { LiveEventType } from '@shift/domain/live-events';
import type { Api, CallArguments } from '../api/typed-calls';
import type { WriteName } from '../outbox/edit';
import type { ActiveMe } from '../session/session-state';

export type ReadName = Extract<EndpointName, `GET ${string}`>;

export interface OverlayContext<Key> {
  /** What the resource was asked for, such as a date range. */
  input: Key;
  me: ActiveMe;
  /** When the edit was made, by the device's clock. */
  madeAt: Instant;
}

/** What each queued edit will do to the data. Pure, and rows that it does not touch keep their identity. */
export type Overlays<Key, Data> = {
  [Name in WriteName]?: (data: Data, edit: Input<Name>, context: OverlayContext<Key>) => Data;
};

export interface Behaviour<Key, Data> {
  refreshOn: readonly LiveEventType[];
  overlays?: Overlays<Key, Data>;
  /** For data that changes without an event, such as the weather. */
  refreshEveryMs?: number;
}

/** Something that the app reads from the server, keeps on the device and shows with the queue applied. */
export interface Resource<Key, Data> extends Behaviour<Key, Data> {
  /** Unique. Cached answers are filed under it. */
  name: string;
  /** `previous` is the server's last answer without overlays, for reading only what changed. The result must be JSON. */
  read(context: { api: Api; input: Key; previous: Data | undefined }): Promise<Data>;
}

/** An endpoint that takes nothing is read without input. */
type KeyOf<Name extends ReadName> = keyof Input<Name> extends never ? void : Input<Name>;

export function defineResource<Name extends ReadName>(
  name: Name,
  behaviour: Behaviour<KeyOf<Name>, Answer<Name>>,
): Resource<KeyOf<Name>, Answer<Name>> {
  return {
    ...behaviour,
    name,
    read: ({ api, input }) => api(name, ...([input] as unknown as CallArguments<Name>)),
  };
}
