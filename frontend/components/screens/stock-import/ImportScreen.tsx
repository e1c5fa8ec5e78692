import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { useImport } from '@/hooks/stock-import';
import { goBack } from '@/services/navigation';
import { ImportSteps } from './ImportSteps';
import { Preview } from './Preview';
import { SourceChoice } from './SourceChoice';

export function ImportScreen() {
  const t = useT();
  const { trial, result, reading, saving, startOver } = useImport();
  const failure = reading.errorMessage ?? saving.errorMessage;
  const frame = { title: t('stockFiles.title'), permission: 'inventory' } as const;
  useLeaveGuard(!result && !!trial && 'text' in trial.source);

  if (result) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="check-circle-outline"
          title={t('stockFiles.done')}
          text={t('stockFiles.summary', {
            created: result.created,
            changed: result.changed,
            unchanged: result.unchanged,
          })}
          action={{ label: t('stockFiles.toInventory'), onPress: () => goBack('/inventory') }}
        />
      </Screen>
    );
  }

  if (!trial) {
    return (
      <Screen {...frame} top={reading.isPending && <ImportSteps step="reading" />}>
        {failure && <Banner tone="danger" text={failure} />}
        <SourceChoice isReading={reading.isPending} onChoose={(source) => reading.run(source, {})} />
      </Screen>
    );
  }

  const { created, changed, problemCount } = trial.preview;
  const count = created + changed;
  const readyLabel = count > 0 ? t('stockFiles.importCount', { count }) : t('stockFiles.nothingNew');
  return (
    <Screen
      {...frame}
      scroll={false}
      top={<ImportSteps step={saving.isPending ? 'saving' : reading.isPending ? 'reading' : 'checking'} />}
      footer={
        <>
          {failure && <Banner tone="danger" text={failure} />}
          <Button
            icon="check"
            label={problemCount > 0 ? t('stockFiles.solveFirst') : readyLabel}
            disabled={problemCount > 0 || count === 0 || reading.isPending}
            loading={saving.isPending}
            onPress={() => saving.run(trial)}
          />
        </>
      }
    >
      <Preview
        trial={trial}
        onChoose={(options) => reading.run(trial.source, { ...trial.options, ...options })}
        onStartOver={startOver}
      />
    </Screen>
  );
}
