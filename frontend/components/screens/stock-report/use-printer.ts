import type { StockUsage, StockValue } from '@shift/domain/api/stock-files';
import { USAGE_FIGURES, valueByArea } from '@shift/domain/stock-files/report';
import { useFormat, useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import { useStockWording } from '@/hooks/stock-wording';
import { html, type Html } from '@/services/html';
import { printPage } from '@/services/print';

interface Printer {
  value(report: StockValue): Promise<void>;
  usage(report: StockUsage): Promise<void>;
}

/** A name, and figures to its right. */
function row([name, ...figures]: string[], look = ''): Html {
  return html`<tr class="${look}">
    <td>${name}</td>
    ${figures.map((figure) => html`<td class="number">${figure}</td>`)}
  </tr>`;
}

export function usePrinter(): Printer {
  const t = useT();
  const format = useFormat();
  const wording = useStockWording();
  const { business } = useMe();
  const money = (cents: number | null): string =>
    cents === null ? t('stockReport.noPrice') : format.money(cents);

  function print(title: string, note: string, columns: string[], rows: Html[]): Promise<void> {
    return printPage(
      title,
      html`<h1>${title}</h1>
        <p>${business.name}</p>
        <p class="muted">${note}</p>
        <table>
          <thead>
            ${row([t('common.name'), ...columns], 'muted')}
          </thead>
          <tbody>
            ${rows}
          </tbody>
        </table>`,
    );
  }

  return {
    value: ({ date, lines, totalCents }) =>
      print(
        `${t('stockReport.stockValue')} · ${format.date(date)}`,
        t('stockReport.valueNote'),
        [t('stockFiles.fields.quantity'), t('stockReport.value')],
        [
          ...valueByArea(lines).flatMap((area) => [
            row([area.name || t('stockReport.noArea'), '', money(area.valueCents)], 'total'),
            ...area.lines.map((line) =>
              row([line.name, wording.amount(line.quantity, line.unit), money(line.valueCents)]),
            ),
          ]),
          row([t('common.total'), '', money(totalCents)], 'total'),
        ],
      ),
    usage: ({ lines, usedCents, wastedCents, ...range }) =>
      print(
        `${t('stockReport.usage')} · ${format.dateRange(range)}`,
        t('stockReport.usageNote'),
        USAGE_FIGURES.map((figure) => t(`stockReport.${figure}`)),
        [
          ...lines.map((line) => {
            const amounts = [line.received, line.used, line.wasted].map((amount) =>
              wording.amount(amount, line.unit),
            );
            return row([line.name, ...amounts, money(line.usedCents), money(line.wastedCents)]);
          }),
          row([t('common.total'), '', '', '', money(usedCents), money(wastedCents)], 'total'),
        ],
      ),
  };
}
