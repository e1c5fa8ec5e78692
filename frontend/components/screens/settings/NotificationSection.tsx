import { NOTIFICATION_TOPICS, type NotificationTopic } from '@shift/domain/notifications';
import type { Permission } from '@shift/domain/permissions';
import { Rows } from '@/components/lists/Row';
import { PushPermission } from '@/components/screens/notifications/PushPermission';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useT } from '@/hooks/i18n';
import { useCan, useMe } from '@/hooks/session';
import { muteTopics, useSettings } from '@/hooks/settings';

/** Topics that reach only those who hold a permission. */
const NEEDS: Partial<Record<NotificationTopic, Permission>> = { stock: 'inventory', team: 'staff' };

export function NotificationSection() {
  const t = useT();
  const can = useCan();
  const { member } = useMe();
  const settings = useSettings();
  const { mutedTopics } = settings.data?.member ?? member;
  const topics = NOTIFICATION_TOPICS.filter((topic) => !NEEDS[topic] || can(NEEDS[topic]));

  return (
    <Section title={t('nav.notifications')}>
      <PushPermission />
      <Rows>
        {topics.map((topic) => (
          <Toggle
            inset
            key={topic}
            label={t(`settings.topics.${topic}`)}
            value={!mutedTopics.includes(topic)}
            disabled={!settings.data}
            onChange={(isOn) =>
              muteTopics(isOn ? mutedTopics.filter((other) => other !== topic) : [...mutedTopics, topic])
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
