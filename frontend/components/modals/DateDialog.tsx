import type { LocalDate } from '@shift/domain/calendar';
import { StyleSheet, View } from 'react-native';
import { lazyPart } from '@/components/ui/lazy-part';
import { EmptyState, LoadingState } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { Dialog } from './Dialog';

function NoCalendar() {
  const t = useT();
  return <EmptyState icon="cloud-off-outline" title={t('common.loadFailed')} text={t('errors.offline')} />;
}

const MonthCalendar = lazyPart(() => import('./MonthCalendar'), {
  loading: <LoadingState />,
  missing: <NoCalendar />,
});

interface Props {
  title: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

/** Picks one day and closes. */
export function DateDialog({ title, value, onChange, onClose }: Props) {
  const t = useT();

  function pick(date: LocalDate): void {
    onClose();
    onChange(date);
  }

  return (
    <Dialog
      bare
      title={title}
      onClose={onClose}
      actions={[{ label: t('common.cancel'), kind: 'text', onPress: onClose }]}
    >
      <View style={styles.calendar}>
        <MonthCalendar value={value} onChange={pick} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 430, flexShrink: 1 },
});
