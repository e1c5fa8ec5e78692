import type { ImportOptions, ImportPreview, PlannedRow } from '@shift/domain/api/stock-files';
import type { ImportProblem } from '@shift/domain/stock-files/fields';
import { useState, type ReactElement } from 'react';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import type { Trial } from '@/hooks/stock-import';
import { ColumnCards } from './ColumnCards';
import { NumberQuestion } from './NumberQuestion';
import { PlannedItem } from './PlannedItem';
import { SourceCard } from './SourceCard';

type Entry = PlannedRow | ImportProblem | ImportPreview['skipped'][number];
type TabName = 'problems' | 'doubtful' | 'created' | 'changed' | 'skipped';

interface Props {
  trial: Trial;
  onChoose: (options: ImportOptions) => void;
  onStartOver: () => void;
}

/** What needs a look comes first. */
function tabsOf({ rows, ...preview }: ImportPreview): { name: TabName; count: number; entries: Entry[] }[] {
  const tabs: ReturnType<typeof tabsOf> = [
    { name: 'problems', count: preview.problemCount, entries: preview.problems },
    { name: 'doubtful', count: preview.doubtful, entries: rows.filter(({ doubts }) => doubts.length > 0) },
    { name: 'changed', count: preview.changed, entries: rows.filter(({ status }) => status === 'changed') },
    { name: 'created', count: preview.created, entries: rows.filter(({ status }) => status === 'created') },
    { name: 'skipped', count: preview.skippedCount, entries: preview.skipped },
  ];
  return tabs.filter(({ count }) => count > 0);
}

export function Preview({ trial, onChoose, onStartOver }: Props) {
  const t = useT();
  const format = useFormat();
  const {
    preview,
    options: { skipRows = [] },
  } = trial;
  const [chosenTab, setTab] = useState<TabName | null>(null);
  const tabs = tabsOf(preview);
  const tab = tabs.find(({ name }) => name === chosenTab) ?? tabs[0];
  const unlisted = tab ? tab.count - tab.entries.length : 0;

  function skipButton(row: number): ReactElement {
    const isSkipped = skipRows.includes(row);
    const label = t(isSkipped ? 'common.undo' : 'stockFiles.skip');
    return (
      <Button
        kind="text"
        size="small"
        label={label}
        accessibilityLabel={`${label}: ${t('stockFiles.row', { row })}`}
        onPress={() =>
          onChoose({ skipRows: isSkipped ? skipRows.filter((other) => other !== row) : [...skipRows, row] })
        }
      />
    );
  }

  function renderEntry(entry: Entry): ReactElement {
    const { row } = entry;
    if ('status' in entry) return <PlannedItem planned={entry} actions={skipButton(row)} />;
    if ('text' in entry) {
      return (
        <Row
          title={entry.text}
          subtitle={t('stockFiles.row', { row })}
          actions={skipRows.includes(row) && skipButton(row)}
        />
      );
    }
    const { code, ...details } = entry;
    return (
      <Row
        icon="alert-circle-outline"
        iconColor="danger"
        actions={code !== 'import_no_name_column' && skipButton(row)}
      >
        <Text>{t(`errors.${code}`, details)}</Text>
      </Row>
    );
  }

  return (
    <List
      items={tab?.entries}
      keyOf={({ row }) => String(row)}
      renderItem={renderEntry}
      header={
        <>
          <SourceCard trial={trial} onChoose={onChoose} onStartOver={onStartOver} />
          <NumberQuestion problems={preview.problems} onAnswer={(decimalMark) => onChoose({ decimalMark })} />
          <ColumnCards preview={preview} onChange={(mapping) => onChoose({ mapping })} />
          <FilterChips
            value={tab?.name ?? null}
            onChange={setTab}
            options={tabs.map(({ name, count }) => ({
              value: name,
              label: `${t(`stockFiles.tabs.${name}`)} ${format.number(count)}`,
            }))}
          />
        </>
      }
      footer={
        unlisted > 0 && (
          <Text variant="caption" align="center">
            {t('stockFiles.andMore', { more: format.number(unlisted) })}
          </Text>
        )
      }
    />
  );
}
