import { defineResource } from '../cache/resource';

export const notificationList = defineResource('GET /notifications', {
  refreshOn: ['notification.created', 'notification.changed'],
  overlays: {
    'POST /notifications/read': (notifications, { body }, { madeAt }) => {
      const read = new Set(body.ids);
      return notifications.map((one) => (read.has(one.id) && !one.readAt ? { ...one, readAt: madeAt } : one));
    },
  },
});
