import notifee, { EventType } from '@notifee/react-native';
import { expect, test, vi } from 'vitest';
import { systemNotifications } from './system-notifications';

// A stand-in for notifee on Android, after its type declarations.
vi.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    onForegroundEvent: vi.fn(),
    onBackgroundEvent: vi.fn(),
    getInitialNotification: async () => ({ notification: { data: { href: '/roster' } } }),
    getNotificationSettings: async () => ({ authorizationStatus: 0 }),
    requestPermission: async () => ({ authorizationStatus: 0 }),
    createChannel: async ({ id }) => id,
    displayNotification: vi.fn(),
  },
}));
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('../i18n', () => ({ t: (key) => key }));

test('the tap that started the app is heard once, and so is each later tap', async () => {
  const [[onEvent]] = notifee.onBackgroundEvent.mock.calls;
  const opened = [];
  systemNotifications.onTap((href) => opened.push(href))();
  systemNotifications.onTap((href) => opened.push(href));
  for (const type of [EventType.DISMISSED, EventType.PRESS])
    await onEvent({ type, detail: { notification: { data: { href: '/staff' } } } });
  expect(opened).toEqual(['/roster', '/staff']);
});

test('Android counts as denied only after it has asked', async () => {
  expect(await systemNotifications.permission()).toBe('undecided');
  expect(await systemNotifications.askPermission()).toBe('denied');
});

test("an item's name stays text, though Android reads it as HTML", async () => {
  await systemNotifications.show({ id: '1', title: 'Low', body: '<b>Gin & tonic', href: '/inventory' });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    body: '&lt;b>Gin &amp; tonic',
    data: { href: '/inventory' },
  });
});
