import type { Task } from '@shift/domain/checklists/tasks';
import { router } from 'expo-router';
import { Row, Rows } from '@/components/lists/Row';
import { Section, type SectionHeading } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { useT } from '@/hooks/i18n';
import { newId } from '@/services/client';
import { RunRow } from './RunRow';
import { KIND_ICONS } from './wording';

interface Props extends SectionHeading {
  tasks: Task[];
  isDue?: boolean;
}

export function TaskSection({ tasks, isDue, ...heading }: Props) {
  const t = useT();
  if (tasks.length === 0) return null;
  return (
    <Section {...heading}>
      <Rows>
        {tasks.map(({ template: { id, kind, title, items }, run }) =>
          run ? (
            <RunRow key={id} run={run} />
          ) : (
            <Row
              chevron
              key={id}
              icon={KIND_ICONS[kind]}
              title={title}
              subtitle={t('checklists.itemCount', { count: items.length })}
              right={isDue && <Tag tone="warning" label={t('checklists.due')} />}
              onPress={() => router.push(`/checklists/runs/${newId()}?templateId=${id}`)}
            />
          ),
        )}
      </Rows>
    </Section>
  );
}
