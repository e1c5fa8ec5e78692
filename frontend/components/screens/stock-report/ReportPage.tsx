import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { Button } from '@/components/ui/Button';
import { Columns, Stack } from '@/components/ui/Stack';
import { Loaded, type QueryLike } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useAction } from '@/hooks/use-action';

interface Props<Report> {
  query: QueryLike<Report>;
  filters: ReactNode;
  onExport: () => Promise<void>;
  onPrint: (report: Report) => Promise<void>;
  children: (report: Report) => ReactNode;
}

export function ReportPage<Report extends { lines: unknown[] }>({
  query,
  filters,
  onExport,
  onPrint,
  children,
}: Props<Report>) {
  const t = useT();
  const exporting = useAction(onExport);
  const printing = useAction(onPrint);
  const report = query.data;
  return (
    <Screen
      title={t('stockReport.title')}
      permission="inventory"
      scroll={false}
      footer={
        report &&
        report.lines.length > 0 && (
          <Columns minWidth={140}>
            <Button
              kind="tonal"
              icon="printer-outline"
              label={t('common.print')}
              onPress={() => printing.run(report)}
            />
            <Button
              icon="download"
              label={t('stockReport.csv')}
              loading={exporting.isPending}
              onPress={exporting.run}
            />
          </Columns>
        )
      }
    >
      <Stack gap="none" style={styles.filters}>
        {filters}
      </Stack>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
});
