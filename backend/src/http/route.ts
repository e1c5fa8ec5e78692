import {
  endpoints,
  type Answer,
  type EndpointName,
  type FileEndpointName,
  type Parsed,
  type UploadEndpointName,
} from '@shift/domain/api/catalogue';
import type { Endpoint, Method } from '@shift/domain/api/endpoint';
import type { LiveEventType } from '@shift/domain/live-events';
import type { Permission } from '@shift/domain/permissions';
import type { JsonText } from '../data/json-text';
import type { Download } from '../services/csv';
import type { Edit, Server } from '../services/scope';

/** Any active member, an owner, or one who holds the permission, or one of the permissions. */
export type MemberAccess = 'member' | 'owner' | Permission | Permission[];

export type Access = 'anyone' | 'account' | 'kiosk' | MemberAccess;

export interface Upload {
  name: string;
  content: Buffer;
}

export type RouteInput<Name extends EndpointName> = Parsed<Name> &
  (Name extends UploadEndpointName ? { file: Upload } : unknown);

/** These check each item when they read it, and may then send it many times. */
type ItemList = 'GET /inventory/items' | 'GET /inventory/changes';

export type RouteAnswer<Name extends EndpointName> = Name extends FileEndpointName
  ? Download
  : Name extends ItemList
    ? JsonText<Answer<Name>>
    : Answer<Name>;

export type Handler<Context, Name extends EndpointName> = (
  context: Context,
  input: RouteInput<Name>,
) => RouteAnswer<Name> | Promise<RouteAnswer<Name>>;

/** One request, as far as routes care about it. */
export interface Call<Name extends EndpointName = EndpointName> {
  server: Server;
  address: string;
  bearer: string;
  /** Validates on demand, so that a stranger is refused before their input is looked at. */
  input(): RouteInput<Name>;
  edit(): Edit;
  /** Identifies the write, if the caller wants a resend to change nothing. */
  editId: string | undefined;
  /** Checks an answer against the contract and leaves out what that does not name, unless it is JSON already. */
  reply(answer: RouteAnswer<Name>): Reply;
}

export interface Reply {
  json?: string | null;
  download?: Download;
  conflict?: Edit['conflict'] | null;
  changed?: LiveEventType[];
  madeAt?: Edit['madeAt'];
}

export interface Route {
  name: EndpointName;
  method: Method;
  url: string;
  endpoint: Endpoint;
  access: Access;
  handle(call: Call): Promise<Reply>;
}

export function route<Name extends EndpointName>(
  name: Name,
  access: Access,
  handle: (call: Call<Name>) => Promise<Reply>,
): Route {
  const [method, path] = name.split(' ') as [Method, string];
  return {
    name,
    method,
    url: `/api${path}`,
    endpoint: endpoints[name],
    access,
    handle: handle as Route['handle'],
  };
}
