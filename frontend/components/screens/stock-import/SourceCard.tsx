import type { ImportOptions } from '@shift/domain/api/stock-files';
import { LEGACY_ENCODINGS, type LegacyEncoding } from '@shift/domain/stock-files/limits';
import { Row, Rows } from '@/components/lists/Row';
import { FilterChips } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useT } from '@/hooks/i18n';
import type { Trial } from '@/hooks/stock-import';

const TYPICAL_LETTERS: Record<LegacyEncoding, string> = {
  'windows-1252': 'ä é ñ ã',
  'windows-1250': 'ą ł ś ă',
  'windows-1254': 'ğ ı ş İ',
};

interface Props {
  trial: Trial;
  onChoose: (options: ImportOptions) => void;
  onStartOver: () => void;
}

export function SourceCard({ trial: { source, preview }, onChoose, onStartOver }: Props) {
  const t = useT();
  const { created, changed, unchanged } = preview;
  return (
    <Rows>
      <Row
        icon="file-table-outline"
        title={'file' in source ? source.file.name : t('stockFiles.pasted')}
        subtitle={t('stockFiles.summary', { created, changed, unchanged })}
        actions={<IconButton icon="close" label={t('stockFiles.startOver')} onPress={onStartOver} />}
      />
      {preview.sheets.length > 1 && (
        <Row subtitle={t('stockFiles.sheet')}>
          <FilterChips
            value={preview.sheet}
            options={preview.sheets.map((name) => ({ value: name, label: name }))}
            onChange={(sheet) => onChoose({ sheet, mapping: undefined, skipRows: undefined })}
          />
        </Row>
      )}
      {preview.encoding && (
        <Row subtitle={t('stockFiles.letters')}>
          <FilterChips
            value={preview.encoding}
            options={LEGACY_ENCODINGS.map((value) => ({ value, label: TYPICAL_LETTERS[value] }))}
            onChange={(encoding) => onChoose({ encoding })}
          />
        </Row>
      )}
    </Rows>
  );
}
