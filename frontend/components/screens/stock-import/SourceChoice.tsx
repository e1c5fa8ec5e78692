import { IMPORT_LIMITS } from '@shift/domain/stock-files/limits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Input } from '@/components/forms/Input';
import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { exportItems, pickStockFile, type ImportSource } from '@/hooks/stock-import';
import { useAction } from '@/hooks/use-action';

interface Props {
  isReading: boolean;
  onChoose: (source: ImportSource) => void;
}

export function SourceChoice({ isReading, onChoose }: Props) {
  const t = useT();
  const format = useFormat();
  const [text, setText] = useState('');
  const exporting = useAction(exportItems);
  const hasText = text.trim() !== '';
  useLeaveGuard(hasText);

  async function chooseFile(): Promise<void> {
    const file = await pickStockFile();
    if (file) onChoose({ file });
  }

  return (
    <>
      <Card>
        <Stack>
          <Text role="heading" aria-level={2} variant="title" color="primary">
            {t('stockFiles.importTitle')}
          </Text>
          <Text color="muted">{t('stockFiles.importHint', { rows: format.number(IMPORT_LIMITS.rows) })}</Text>
          <Button
            icon="file-upload-outline"
            label={t('stockFiles.chooseFile')}
            disabled={isReading}
            onPress={chooseFile}
          />
          <Input
            multiline
            label={t('stockFiles.paste')}
            value={text}
            onChangeText={setText}
            autoCorrect={false}
            autoCapitalize="none"
            style={styles.pasted}
          />
          {hasText && (
            <Button
              kind="tonal"
              label={t('stockFiles.checkPasted')}
              disabled={isReading}
              onPress={() => onChoose({ text })}
            />
          )}
        </Stack>
      </Card>
      <Card>
        <Stack>
          <Text role="heading" aria-level={2} variant="title" color="primary">
            {t('stockFiles.exportTitle')}
          </Text>
          <Text color="muted">{t('stockFiles.exportHint')}</Text>
          <Button
            kind="tonal"
            icon="download"
            label={t('stockFiles.exportCsv')}
            loading={exporting.isPending}
            onPress={exporting.run}
          />
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  pasted: { maxHeight: 200 },
});
