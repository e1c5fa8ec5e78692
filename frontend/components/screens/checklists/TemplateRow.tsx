import type { ChecklistTemplate } from '@shift/domain/api/checklists';
import { Row } from '@/components/lists/Row';
import { Tag } from '@/components/ui/Tag';
import { useT } from '@/hooks/i18n';
import { KIND_ICONS } from './wording';

interface Props {
  template: ChecklistTemplate;
  isDue?: boolean;
  onPress: () => void;
}

export function TemplateRow({ template: { kind, title, items }, isDue, onPress }: Props) {
  const t = useT();
  return (
    <Row
      chevron
      icon={KIND_ICONS[kind]}
      title={title}
      subtitle={t('checklists.itemCount', { count: items.length })}
      right={isDue && <Tag tone="warning" label={t('checklists.due')} />}
      onPress={onPress}
    />
  );
}
