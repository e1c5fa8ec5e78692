import type { ImportPreview } from '@shift/domain/api/stock-files';
import { IMPORT_FIELDS, pinned, type ImportField } from '@shift/domain/stock-files/fields';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';

interface Props {
  preview: ImportPreview;
  onChange: (mapping: Record<ImportField, number | null>) => void;
}

export function ColumnCards({ preview: { columns, mapping, isGuessed }, onChange }: Props) {
  const t = useT();
  const [asked, setAsked] = useState<number | null>(null);
  const fieldOf = (column: number): ImportField | null =>
    IMPORT_FIELDS.find((field) => mapping[field] === column) ?? null;
  const labelOf = (field: ImportField | null): string =>
    t(field ? `stockFiles.fields.${field}` : 'stockFiles.notImported');
  const importedFirst = columns
    .map((column, index) => ({ ...column, index, field: fieldOf(index) }))
    .sort((a, b) => Number(a.field === null) - Number(b.field === null));

  function assign(column: number, field: ImportField | null): void {
    const former = fieldOf(column);
    onChange({ ...pinned(mapping), ...(former && { [former]: null }), ...(field && { [field]: column }) });
  }

  return (
    <Section title={t('stockFiles.columns', { used: Object.keys(mapping).length, total: columns.length })}>
      {isGuessed && <Banner tone="warning" text={t('stockFiles.guessed')} />}
      <ScrollView horizontal contentContainerStyle={styles.cards}>
        {importedFirst.map(({ index, title, samples, field }) => (
          <Card
            key={index}
            style={styles.card}
            accessibilityLabel={`${title}: ${labelOf(field)}`}
            onPress={() => setAsked(index)}
          >
            <Inline gap="none">
              <Text variant="strong" color={field ? 'primary' : 'muted'}>
                {labelOf(field)}
              </Text>
              <Icon name="menu-down" />
            </Inline>
            <Text variant="label" numberOfLines={1} style={styles.cell}>
              {title}
            </Text>
            {samples.map((sample, line) => (
              <Text key={line} variant="caption" numberOfLines={1} style={styles.cell}>
                {sample}
              </Text>
            ))}
          </Card>
        ))}
      </ScrollView>
      {asked !== null && (
        <ChoiceDialog
          label={t('stockFiles.columnQuestion', { column: columns[asked]?.title ?? '' })}
          value={fieldOf(asked)}
          options={[null, ...IMPORT_FIELDS].map((value) => ({ value, label: labelOf(value) }))}
          onChange={(field) => assign(asked, field)}
          onClose={() => setAsked(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.s, paddingBottom: SPACE.xs },
  card: { minWidth: 136, gap: 0, padding: SPACE.m },
  cell: { maxWidth: 130 },
});
