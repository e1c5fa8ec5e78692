import { z } from 'zod';
import { isPin } from '../clock/pin';
import { breakPunch, punch, statedEnd } from './clock';
import type { Endpoints } from './endpoint';
import { byId, id, name, text, typedPassword } from './fields';
import { timeEntry } from './time-entries';
import { tokens } from './tokens';

/** A string, so that `0070` keeps its zeros. */
export const pin = z.string().refine(isPin, 'invalid_pin');

const whoPunches = { memberId: id, pin };

const kiosk = z.object({
  id: z.string(),
  businessId: z.string(),
  deviceId: z.string(),
  label: z.string(),
  enabledAt: z.string(),
});
export type Kiosk = z.output<typeof kiosk>;

const kioskMember = z.object({
  id: z.string(),
  name: z.string(),
  hasPin: z.boolean(),
  lockedUntil: z.string().nullable(),
  open: timeEntry.pick({ clockIn: true, breakMin: true, breakStartedAt: true }).nullable(),
});
export type KioskMember = z.output<typeof kioskMember>;

const kioskBoard = z.object({
  business: z.object({ name: z.string(), timezone: z.string(), isDemo: z.boolean() }),
  staff: z.array(kioskMember),
});
export type KioskBoard = z.output<typeof kioskBoard>;

export const kioskEndpoints = {
  'PUT /me/pin': { summary: "Set one's own kiosk PIN", body: z.object({ pin }) },
  'PUT /members/:id/pin': {
    summary: "Reset a member's kiosk PIN, which also lifts their lock",
    params: byId,
    body: z.object({ pin }),
  },
  'GET /kiosks': { summary: "The business's kiosk devices", answer: z.array(kiosk) },
  'POST /kiosks': {
    summary: 'Make a device a kiosk. Its token is shown only here, and replaces any earlier one',
    body: z.object({ deviceId: text(200).min(1), label: name }),
    answer: kiosk.extend({ kioskToken: z.string() }),
    status: 201,
  },
  'DELETE /kiosks/:id': { summary: "Revoke a kiosk's token", params: byId },
  'GET /kiosk': { summary: 'The active members and whether they are clocked in', answer: kioskBoard },
  'POST /kiosk/clock': {
    summary: 'Clock a member in or out with their PIN',
    body: punch.extend(whoPunches),
    answer: timeEntry,
    status: 201,
  },
  'POST /kiosk/break': {
    summary: "Start or end a member's break with their PIN",
    body: breakPunch.extend(whoPunches),
    answer: timeEntry,
  },
  'POST /kiosk/settle': {
    summary: 'State the real end of an entry whose clock-out was forgotten, with the PIN',
    body: statedEnd.extend(whoPunches),
    answer: timeEntry,
  },
  'POST /kiosk/exit': {
    summary: 'End kiosk mode with the password of the owner or of whoever enabled it',
    body: z.object({ password: typedPassword }),
    /** Only a sample business gives tokens, since its visitor has no other way back in. */
    answer: z.object({ demoTokens: tokens.nullable() }),
  },
} satisfies Endpoints;
