import type { BusinessEvent } from '@shift/domain/api/events';
import { Row } from '@/components/lists/Row';
import { DateColumn } from '@/components/ui/DateColumn';
import { Tag } from '@/components/ui/Tag';
import { useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';

export function EventRow({ event, onPress }: { event: BusinessEvent; onPress?: () => void }) {
  const t = useT();
  const isToday = useToday() === event.date;
  return (
    <Row
      left={<DateColumn date={event.date} />}
      title={event.title}
      tag={isToday && <Tag tone="info" label={t('common.today')} />}
      subtitle={event.note}
      onPress={onPress}
    />
  );
}
