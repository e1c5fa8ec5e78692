import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { useTimeEntry } from '@/hooks/time-entries';
import { CorrectionForm } from './CorrectionForm';

function CorrectionOfEntry({ id }: { id: string }) {
  const t = useT();
  const query = useTimeEntry(id);
  if (query.data) return <CorrectionForm chosen={query.data} />;
  return (
    <Screen title={t('corrections.ask')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export function AskForCorrectionScreen() {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  return entryId ? <CorrectionOfEntry id={entryId} /> : <CorrectionForm />;
}
