import type { LocalDate } from './calendar';

/** What each kind of notification carries. People are named by id, so that a deleted account leaves no name. */
export interface NotificationDetails {
  low_stock: { itemId: string; itemName: string };
  running_out: { itemId: string; itemName: string; reporterId: string };
  runs_out_soon: { itemId: string; itemName: string; daysLeft: number };
  member_waiting: { memberId: string };
  password_reset: { byMemberId: string | null };
  account_deleted: { memberId: string };
  entry_open_too_long: { entryId: string; memberId: string };
  pin_locked: { memberId: string };
  kiosk_ended: { label: string };
  correction_asked: { correctionId: string; memberId: string };
  correction_decided: { correctionId: string; approved: boolean };
  request_made: { requestId: string; memberId: string };
  request_decided: { requestId: string; approved: boolean };
  shift_changed: { date: LocalDate };
}

export type NotificationType = keyof NotificationDetails;

export type NotificationContent = {
  [Type in NotificationType]: { type: Type } & NotificationDetails[Type];
}[NotificationType];

/** The switches in Settings. */
export const NOTIFICATION_TOPICS = ['stock', 'time', 'requests', 'roster', 'team'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** Null marks what cannot be switched off. */
export const TOPIC_OF: Record<NotificationType, NotificationTopic | null> = {
  low_stock: 'stock',
  running_out: 'stock',
  runs_out_soon: 'stock',
  member_waiting: 'team',
  password_reset: null,
  account_deleted: null,
  entry_open_too_long: 'time',
  pin_locked: 'time',
  kiosk_ended: null,
  correction_asked: 'time',
  correction_decided: 'time',
  request_made: 'requests',
  request_decided: 'requests',
  shift_changed: 'roster',
};
