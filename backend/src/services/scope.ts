import type { Instant } from '@shift/domain/calendar';
import type { Driver } from '../data/driver';
import type { UserRow } from '../data/tables/accounts';
import type { BusinessRow } from '../data/tables/businesses';
import type { MemberRow } from '../data/tables/members';
import type { Transaction } from '../data/transaction';
import type { Settings } from '../settings';
import type { Keys } from './accounts/keys';
import type { Announcement } from './announcements';

/** What lasts as long as the process. */
export interface Server {
  settings: Settings;
  driver: Driver;
  keys: Keys;
  /** The only source of the time. */
  clock(): Instant;
}

/** One open transaction. */
export interface Scope extends Pick<Transaction, 'db' | 'sendAhead'> {
  server: Server;
  now: Instant;
  /** Sent if, and when, the transaction commits. */
  announcements: Announcement[];
}

/** A transaction that can see one business only. */
export interface Tenant extends Scope {
  business: BusinessRow;
}

export interface Edit {
  /** When the person made the edit, on the server's clock. */
  madeAt: Instant;
  /** The `madeAt` of their device's edit before this one. */
  follows?: Instant;
  /** The `updatedAt` that they were looking at. */
  seenVersion?: string;
  conflict?: 'won' | 'lost';
}

/** A transaction on behalf of an active member. */
export interface Caller extends Tenant {
  member: MemberRow;
  user: UserRow;
  edit: Edit;
}

/** Finds out who is calling and confines the transaction to their business, or refuses. */
export type Identify<Who> = (scope: Scope) => Promise<Who>;

/** Runs the work in a transaction of its own. */
export type Transact<Who = Caller> = <Result>(work: (caller: Who) => Promise<Result>) => Promise<Result>;

/** Someone who is signed in, whether or not they belong to a business. */
export interface Account {
  sessionId: string;
  user: UserRow;
  member: MemberRow | null;
  business: BusinessRow | null;
}
