import { startTransition, useOptimistic } from 'react';

type ChangeRow<Row> = (changes: Partial<Row>, queueEdit: () => void) => void;

/** Shows a tap in its own row at once. The page around it, which may have thousands of rows to regroup, follows. */
export function useInstantRow<Row extends { id: string }>(row: Row): [shown: Row, change: ChangeRow<Row>] {
  // A list may hand the cell to another row in the meantime.
  const [shown, show] = useOptimistic(row, (known, changed: Row) =>
    changed.id === known.id ? changed : known,
  );
  const change: ChangeRow<Row> = (changes, queueEdit) =>
    startTransition(() => {
      show({ ...shown, ...changes });
      queueEdit();
    });
  return [shown, change];
}
