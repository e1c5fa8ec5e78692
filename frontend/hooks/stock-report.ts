import type { StockUsage, StockValue } from '@shift/domain/api/stock-files';
import type { DateRange, LocalDate } from '@shift/domain/calendar';
import { defineResource } from '@/services/cache/resource';
import { download } from '@/services/client';
import { currentLanguage } from '@/services/i18n';
import { saveFile } from '@/services/save-file';
import { useResource, type ResourceState } from './use-resource';

const stockValue = defineResource('GET /reports/stock', { refreshOn: ['inventory.changed', 'area.changed'] });
const stockUsage = defineResource('GET /reports/usage', { refreshOn: ['inventory.changed'] });

export function useStockValue(date: LocalDate): ResourceState<StockValue> {
  return useResource(stockValue, { query: { date } });
}

export function useStockUsage(range: DateRange): ResourceState<StockUsage> {
  return useResource(stockUsage, { query: range });
}

export async function exportStockValue(date: LocalDate): Promise<void> {
  await saveFile(await download('GET /reports/stock.csv', { query: { date, language: currentLanguage() } }));
}

export async function exportStockUsage(range: DateRange): Promise<void> {
  await saveFile(
    await download('GET /reports/usage.csv', { query: { ...range, language: currentLanguage() } }),
  );
}
