import { z } from 'zod';
import type { Instant } from '../calendar';
import type { NotificationContent } from '../notifications';
import type { Endpoints } from './endpoint';
import { id, text } from './fields';

export type Notification = NotificationContent & { id: string; createdAt: Instant; readAt: Instant | null };

const notification: z.ZodType = z.looseObject({
  id: z.string(),
  type: z.string(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});

export const notificationEndpoints = {
  'GET /notifications': {
    summary: "The caller's latest notifications, newest first",
    answer: z.array(notification as z.ZodType<Notification>),
  },
  'POST /notifications/read': {
    summary: 'Mark notifications as read',
    body: z.object({ ids: z.array(id).min(1).max(1000) }),
  },
  'POST /devices': {
    summary: "Store this device's push token",
    body: z.object({ token: text(500).min(1), platform: z.enum(['ios', 'android', 'web']).optional() }),
  },
} satisfies Endpoints;
