import type { Task } from '@shift/domain/checklists/tasks';
import { router } from 'expo-router';
import { Rows } from '@/components/lists/Row';
import { Section, type SectionHeading } from '@/components/ui/Section';
import { newId } from '@/services/client';
import { RunRow } from './RunRow';
import { TemplateRow } from './TemplateRow';

interface Props extends SectionHeading {
  tasks: Task[];
  isDue?: boolean;
}

export function TaskSection({ tasks, isDue, ...heading }: Props) {
  if (tasks.length === 0) return null;
  return (
    <Section {...heading}>
      <Rows>
        {tasks.map(({ template, run }) =>
          run ? (
            <RunRow key={template.id} run={run} />
          ) : (
            <TemplateRow
              key={template.id}
              template={template}
              isDue={isDue}
              onPress={() => router.push(`/checklists/runs/${newId()}?templateId=${template.id}`)}
            />
          ),
        )}
      </Rows>
    </Section>
  );
}
