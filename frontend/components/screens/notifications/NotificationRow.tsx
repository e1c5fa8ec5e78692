import { TOPIC_OF, type NotificationTopic } from '@shift/domain/notifications';
import { router } from 'expo-router';
import { Row } from '@/components/lists/Row';
import { IconCircle } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/now';
import type { Bundle } from '@/services/push/bundles';
import { markRead } from '@/services/push/mark-read';
import { wordBundle, type Words } from '@/services/push/wording';

const ICONS: Record<NotificationTopic | 'account', IconName> = {
  stock: 'package-variant',
  time: 'clock-outline',
  requests: 'message-reply-text-outline',
  roster: 'calendar-month-outline',
  team: 'account-plus-outline',
  account: 'shield-account-outline',
};

export function NotificationRow({ bundled, words }: { bundled: Bundle; words: Words }) {
  const today = useToday();
  const { format } = words;
  const [{ type, createdAt, readAt }] = bundled;
  const { title, body, href } = wordBundle(bundled, words);

  function open(): void {
    markRead(bundled);
    router.push(href);
  }

  return (
    <Row
      chevron
      left={
        <IconCircle
          size={40}
          icon={ICONS[TOPIC_OF[type] ?? 'account']}
          color={readAt ? 'muted' : 'primary'}
        />
      }
      title={title}
      onPress={open}
    >
      {body ? <Text variant="label">{body}</Text> : null}
      <Text variant="caption">{`${format.relativeDay(createdAt, today)}, ${format.time(createdAt)}`}</Text>
    </Row>
  );
}
