import type { QueryOf } from '@shift/domain/api/catalogue';
import { USAGE_FIGURES, valueByArea } from '@shift/domain/stock-files/report';
import { csvDownload, euros, type Download } from '../csv';
import type { Caller } from '../scope';
import { textsIn } from '../texts';
import { unitNamesIn } from './export';
import { stockUsage, stockValue } from './reports';

export async function stockValueFile(
  caller: Caller,
  { date, language = caller.user.language }: QueryOf<'GET /reports/stock.csv'>,
): Promise<Download> {
  const report = await stockValue(caller, date);
  const [t, unitName] = [textsIn(language), unitNamesIn(language)];
  const rows = valueByArea(report.lines).flatMap((area) =>
    area.lines.map(({ name, quantity, unit, valueCents }) => [
      area.name || t('stockReport.noArea'),
      name,
      quantity,
      unitName(unit),
      euros(valueCents) ?? t('stockReport.noPrice'),
    ]),
  );
  return csvDownload(`stock-value-${report.date}`, language, [
    [
      ...(['areas', 'name', 'quantity', 'unit'] as const).map((field) => t(`stockFiles.fields.${field}`)),
      t('stockReport.value'),
    ],
    ...rows,
    [t('common.total'), null, null, null, euros(report.totalCents)],
  ]);
}

export async function stockUsageFile(
  caller: Caller,
  { language = caller.user.language, ...range }: QueryOf<'GET /reports/usage.csv'>,
): Promise<Download> {
  const report = await stockUsage(caller, range);
  const [t, unitName] = [textsIn(language), unitNamesIn(language)];
  return csvDownload(`stock-use-${report.from}-${report.to}`, language, [
    [
      t('stockFiles.fields.name'),
      t('stockFiles.fields.unit'),
      ...USAGE_FIGURES.map((figure) => t(`stockReport.${figure}`)),
    ],
    ...report.lines.map(({ name, unit, received, used, wasted, usedCents, wastedCents }) => [
      name,
      unitName(unit),
      received,
      used,
      wasted,
      ...[usedCents, wastedCents].map((cents) => euros(cents) ?? t('stockReport.noPrice')),
    ]),
    [t('common.total'), null, null, null, null, euros(report.usedCents), euros(report.wastedCents)],
  ]);
}
