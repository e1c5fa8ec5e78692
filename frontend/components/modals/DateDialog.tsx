import type { LocalDate } from '@shift/domain/calendar';
import { lazy, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '@/components/ui/States';
import { useT } from '@/hooks/i18n';
import { Dialog } from './Dialog';

const MonthCalendar = lazy(() => import('./MonthCalendar'));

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
        <Suspense fallback={<LoadingState />}>
          <MonthCalendar value={value} onChange={pick} />
        </Suspense>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 430, flexShrink: 1 },
});
