import {
  EMPTY_ENTRY,
  entryTotal,
  fieldFrom,
  press,
  type CountEntry,
  type CountKey,
} from '@shift/domain/inventory/count-entry';
import { MAX_QUANTITY } from '@shift/domain/inventory/quantity';
import { useState } from 'react';

export type FieldName = keyof CountEntry;

/** An amount that is being typed, as packs and loose units. */
export interface Amount {
  entry: CountEntry;
  /** Where the keypad types. */
  active: FieldName;
  /** Null while nothing is typed. */
  total: number | null;
  activate(field: FieldName): void;
  press(key: CountKey): void;
  type(field: FieldName, text: string): void;
  clear(): void;
}

export function useAmount(packSize: number | null): Amount {
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  const [active, activate] = useState<FieldName>('loose');

  function change(field: FieldName, edit: (text: string) => string): void {
    setEntry((before) => {
      const after = { ...before, [field]: edit(before[field]) };
      return (entryTotal(after, packSize) ?? 0) <= MAX_QUANTITY ? after : before;
    });
  }

  return {
    entry,
    active,
    total: entryTotal(entry, packSize),
    activate,
    press: (key) => change(active, (text) => press(text, key)),
    type: (field, text) => change(field, () => fieldFrom(text)),
    clear() {
      setEntry(EMPTY_ENTRY);
      activate('loose');
    },
  };
}
