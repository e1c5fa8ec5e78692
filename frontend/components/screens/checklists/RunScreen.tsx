import type { ChecklistRun } from '@shift/domain/api/checklists';
import { itemsIn, obstacleToCompleting } from '@shift/domain/checklists/results';
import { router, useLocalSearchParams } from 'expo-router';
import { MissingPage } from '@/components/layouts/MissingPage';
import { Screen } from '@/components/layouts/Screen';
import { Rows } from '@/components/lists/Row';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { useRun, type RunAddress } from '@/hooks/checklist-run';
import { completeRun, useChecklistTemplates } from '@/hooks/checklists';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { useToday } from '@/hooks/now';
import { newId } from '@/services/client';
import { confirm } from '@/services/confirm';
import { haptics } from '@/services/haptics';
import { goBack } from '@/services/navigation';
import { CheckRow, TemperatureRow } from './ItemRows';
import { RunTag } from './RunRow';

export function RunScreen() {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const opened = useRun(useLocalSearchParams<RunAddress>());

  if (!opened.data?.run) {
    return <MissingPage title={t('checklists.checklist')} icon="format-list-checks" query={opened} />;
  }

  const { run, isEditable } = opened.data;
  const day = format.date(run.date, 'full');
  return (
    <Screen title={t('checklists.checklist')} footer={isEditable && <CompleteButton run={run} />}>
      <Heading title={run.title} subtitle={day} right={<RunTag run={run} />} />
      <Rows>
        {run.items.map((item) => {
          const ItemRow = item.type === 'check' ? CheckRow : TemperatureRow;
          return <ItemRow key={item.id} run={run} item={item} isEditable={isEditable} />;
        })}
      </Rows>
      {run.completedAt && (
        <>
          <Banner
            tone="success"
            title={t('checklists.completedAt', { time: format.dateTime(run.completedAt) })}
            text={nameOf(run.memberId)}
          />
          <AgainButton run={run} />
        </>
      )}
    </Screen>
  );
}

function CompleteButton({ run }: { run: ChecklistRun }) {
  const t = useT();
  const obstacle = obstacleToCompleting(run);

  async function complete(): Promise<void> {
    const count = itemsIn(run, 'open').length;
    const question = {
      title: t('checklists.stillOpen', { count }),
      text: t('checklists.isFinal'),
      confirmLabel: t('checklists.completeAnyway'),
    };
    if (count > 0 && !(await confirm(question))) return;
    completeRun(run);
    haptics.success();
    goBack('/checklists');
  }

  return (
    <>
      {obstacle && (
        <Text aria-live="polite" variant="label" align="center" color={run.compliant ? 'muted' : 'danger'}>
          {t(`errors.${obstacle}`)}
        </Text>
      )}
      <Button icon="check" label={t('checklists.complete')} disabled={obstacle !== null} onPress={complete} />
    </>
  );
}

/** For the second temperature check of a day. */
function AgainButton({ run: { templateId, date } }: { run: ChecklistRun }) {
  const t = useT();
  const today = useToday();
  const isInUse = useChecklistTemplates().data?.some(({ id }) => id === templateId);
  if (date !== today || !isInUse) return null;
  return (
    <Button
      kind="text"
      icon="refresh"
      label={t('checklists.again')}
      onPress={() => router.replace(`/checklists/runs/${newId()}?templateId=${templateId}`)}
    />
  );
}
