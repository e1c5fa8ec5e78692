import type { ImportProblem } from '@shift/domain/stock-files/fields';
import { DECIMAL_MARKS, spelledNumber, type DecimalMark } from '@shift/domain/stock-files/numbers';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';

interface Props {
  problems: ImportProblem[];
  onAnswer: (mark: DecimalMark) => void;
}

/** Asks what `1.375` means. The answers show no separator, which could be misread once more. */
export function NumberQuestion({ problems, onAnswer }: Props) {
  const t = useT();
  const { value } = problems.find(({ code }) => code === 'import_ambiguous_number') ?? {};
  const readings = spelledNumber(value)?.readings;
  if (!value || !readings) return null;

  return (
    <Banner tone="warning" title={t('stockFiles.numberQuestion', { value })}>
      <Stack gap="s">
        {DECIMAL_MARKS.map((mark) => (
          <Button
            key={mark}
            kind="outlined"
            size="small"
            label={t(value.includes(mark) ? 'stockFiles.asDecimals' : 'stockFiles.asThousands', {
              number: Math.round(readings[mark] ?? 0),
            })}
            onPress={() => onAnswer(mark)}
          />
        ))}
      </Stack>
    </Banner>
  );
}
