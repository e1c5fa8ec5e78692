import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { belongsTo, tenantColumns, tenantKey } from '../tenant-table';
import { members } from './members';

export const invites = pgTable(
  'invites',
  {
    ...tenantColumns(),
    tokenHash: text().notNull().unique('invites_token'),
    /** Set when the invite attaches a login to a member who has none. */
    memberId: uuid(),
    issuedBy: uuid().notNull(),
    expiresAt: instant().notNull(),
    usedBy: uuid(),
  },
  (invite) => [tenantKey(invite), belongsTo(invite, invite.memberId, members).onDelete('cascade')],
);
