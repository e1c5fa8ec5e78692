import type { ImportOptions, ImportPreview } from '@shift/domain/api/stock-files';
import { pinned } from '@shift/domain/stock-files/fields';
import { useState } from 'react';
import { api, download, upload } from '@/services/client';
import { currentLanguage } from '@/services/i18n';
import { pickDocument, type PickedFile } from '@/services/pick-file';
import { saveFile } from '@/services/save-file';
import { useAction, type Action } from './use-action';

const PASTED_TIMEOUT_MS = 60_000;

export type ImportSource = { file: PickedFile } | { text: string };

/** A source, what the person has chosen so far, and what importing it that way would do. */
export interface Trial {
  source: ImportSource;
  options: ImportOptions;
  preview: ImportPreview;
}

interface Import {
  trial: Trial | null;
  result: ImportPreview | null;
  reading: Action<[ImportSource, ImportOptions]>;
  saving: Action<[Trial]>;
  startOver(): void;
}

function send(source: ImportSource, body: ImportOptions, dryRun: boolean): Promise<ImportPreview> {
  const query = { dryRun: String(dryRun) };
  return 'file' in source
    ? upload('POST /inventory/import', source.file, { query, body })
    : api(
        'POST /inventory/import/text',
        { query, body: { ...body, ...source } },
        { timeoutMs: PASTED_TIMEOUT_MS },
      );
}

export function useImport(): Import {
  const [trial, setTrial] = useState<Trial | null>(null);
  const [result, setResult] = useState<ImportPreview | null>(null);

  const saving = useAction(
    async ({ source, options, preview }: Trial) =>
      setResult(await send(source, { ...options, mapping: pinned(preview.mapping) }, false)),
    { showsErrorInline: true },
  );
  const reading = useAction(
    async (source: ImportSource, options: ImportOptions) => {
      saving.reset();
      setTrial({ source, options, preview: await send(source, options, true) });
    },
    { showsErrorInline: true },
  );

  function startOver(): void {
    setTrial(null);
    reading.reset();
    saving.reset();
  }

  return { trial, result, reading, saving, startOver };
}

/** Any type, because phones give CSV files all kinds of them. The server goes by the content. */
export function pickStockFile(): Promise<PickedFile | null> {
  return pickDocument(['*/*']);
}

export async function exportItems(): Promise<void> {
  await saveFile(await download('GET /inventory/export.csv', { query: { language: currentLanguage() } }));
}
