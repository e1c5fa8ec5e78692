import type { Item } from '@shift/domain/api/items';
import { HOUR_MS } from '@shift/domain/calendar';
import { outlooksAt, type Outlook } from '@shift/domain/inventory/forecast';
import { remembered } from '@shift/domain/remembered';
import { useMemo } from 'react';
import { useNow } from './now';
import { useMe } from './session';

export type OutlookOf = (item: Item) => Outlook | null;

export function useOutlooks(): OutlookOf {
  const now = useNow(HOUR_MS);
  const { timezone } = useMe().business;
  return useMemo(() => remembered<Item, Outlook | null>(outlooksAt(now, timezone)), [now, timezone]);
}
