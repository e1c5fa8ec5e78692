import type { Notification } from '@shift/domain/api/notifications';
import type { Format } from '@shift/domain/i18n/format';
import type { Translate } from '../i18n';
import type { Bundle } from './bundles';
import type { LocalNotification } from './push-gateway';

const NAMED_IN_BUNDLE = 6;

export interface Words {
  t: Translate;
  format: Format;
  nameOf(memberId: string | null): string;
}

interface Wording extends Omit<LocalNotification, 'id'> {
  /** Where several of the kind lead, if not to the same place. */
  listHref?: string;
}

function wordOne(news: Notification, { t, format, nameOf }: Words): Wording {
  if (news.type === 'request_decided' || news.type === 'correction_decided') {
    return {
      title: t(`notifications.${news.type}.${news.approved ? 'approved' : 'declined'}`),
      body: '',
      href: news.type === 'request_decided' ? `/requests?id=${news.requestId}` : '/earnings',
    };
  }
  const title = t(`notifications.titles.${news.type}`);
  switch (news.type) {
    case 'low_stock':
      return {
        title,
        body: news.itemName,
        href: `/inventory/${news.itemId}`,
        listHref: '/inventory?filter=low',
      };
    case 'runs_out_soon':
      return { title, body: news.itemName, href: `/inventory/${news.itemId}`, listHref: '/inventory' };
    case 'running_out': {
      const body = t('notifications.reportedBy', { item: news.itemName, name: nameOf(news.reporterId) });
      return { title, body, href: `/inventory/${news.itemId}` };
    }
    case 'member_waiting':
      return { title, body: nameOf(news.memberId), href: '/staff' };
    case 'password_reset': {
      const body = news.byMemberId ? t('notifications.linkFrom', { name: nameOf(news.byMemberId) }) : '';
      return { title, body, href: '/settings' };
    }
    case 'account_deleted':
      return {
        title,
        body: t('notifications.hoursKeptAs', { name: nameOf(news.memberId) }),
        href: '/staff',
      };
    case 'entry_open_too_long':
      return { title, body: nameOf(news.memberId), href: `/time-entries/${news.entryId}` };
    case 'pin_locked':
      return { title, body: nameOf(news.memberId), href: `/staff/${news.memberId}` };
    case 'kiosk_ended':
      return { title, body: t('notifications.kioskEnded', { label: news.label }), href: '/settings' };
    case 'correction_asked':
      return { title, body: nameOf(news.memberId), href: '/time-report' };
    case 'request_made':
      return {
        title,
        body: nameOf(news.memberId),
        href: `/requests?id=${news.requestId}`,
        listHref: '/requests',
      };
    case 'shift_changed':
      return { title, body: format.date(news.date, 'day'), href: `/roster?date=${news.date}` };
  }
}

/** The same words serve the list in the app and the system's notification. */
export function wordBundle(bundled: Bundle, words: Words): LocalNotification {
  const [newest] = bundled;
  const { title, href, listHref = href } = wordOne(newest, words);
  const subjects = [...new Set(bundled.map((one) => wordOne(one, words).body))].reverse();
  const named = subjects.length > NAMED_IN_BUNDLE ? [...subjects.slice(0, NAMED_IN_BUNDLE), '…'] : subjects;
  return { id: newest.id, title, body: named.join(' · '), href: subjects.length > 1 ? listHref : href };
}
