import type { ChecklistRun } from '@shift/domain/api/checklists';
import { itemsIn } from '@shift/domain/checklists/results';
import { dotted } from '@shift/domain/i18n/dotted';
import { router } from 'expo-router';
import { Row } from '@/components/lists/Row';
import { Tag } from '@/components/ui/Tag';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { KIND_ICONS } from './wording';

export function RunTag({ run }: { run: ChecklistRun }) {
  const t = useT();
  if (!run.compliant) return <Tag tone="danger" label={t('checklists.notCompliant')} />;
  const progress = { done: run.items.length - itemsIn(run, 'open').length, total: run.items.length };
  if (!run.completedAt) return <Tag tone="info" label={t('checklists.progress', progress)} />;
  if (progress.done < progress.total)
    return <Tag tone="warning" label={t('checklists.partlyDone', progress)} />;
  return (
    <Tag
      tone="success"
      label={t(itemsIn(run, 'corrected').length > 0 ? 'checklists.corrected' : 'checklists.done')}
    />
  );
}

export function RunRow({ run }: { run: ChecklistRun }) {
  const format = useFormat();
  const nameOf = useMemberName();
  return (
    <Row
      chevron
      icon={KIND_ICONS[run.kind]}
      title={run.title}
      subtitle={dotted(nameOf(run.memberId), run.completedAt && format.time(run.completedAt))}
      right={<RunTag run={run} />}
      onPress={() => router.push(`/checklists/runs/${run.id}?date=${run.date}`)}
    />
  );
}
