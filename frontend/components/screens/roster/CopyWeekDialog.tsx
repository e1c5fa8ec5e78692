import type { Shift } from '@shift/domain/api/shifts';
import { weekOf, type LocalDate } from '@shift/domain/calendar';
import { groupBy } from '@shift/domain/group-by';
import { SKIP_REASONS, type WeekCopy } from '@shift/domain/roster/week-copy';
import { Dialog } from '@/components/modals/Dialog';
import { Banner } from '@/components/ui/Banner';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { useWeekCopy } from '@/hooks/roster';
import { addCopies } from '@/hooks/shifts';
import { toast } from '@/services/toast';

function Skipped({ skipped }: Pick<WeekCopy<Shift>, 'skipped'>) {
  const t = useT();
  const format = useFormat();
  const nameOf = useMemberName();
  const byReason = groupBy(skipped, ({ reason }) => reason);
  return SKIP_REASONS.filter((reason) => byReason.has(reason)).map((reason) => (
    <Banner
      key={reason}
      tone={reason === 'overlap' ? 'neutral' : 'warning'}
      title={t(`roster.copy.skipped.${reason}`)}
    >
      {byReason.get(reason)?.map(({ shift }) => (
        <Text
          key={shift.id}
          variant="caption"
          color="text"
        >{`${nameOf(shift.memberId)} · ${format.dateTime(shift.start, 'weekday')}`}</Text>
      ))}
    </Banner>
  ));
}

/** Says what will be copied and what will be skipped, before anything is. */
export function CopyWeekDialog({ date, onClose }: { date: LocalDate; onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const plan = useWeekCopy(date);
  const copies = plan.data?.copies ?? [];
  const count = copies.length;

  function copy(): void {
    toast.show(t('roster.copy.done', { count }), { onUndo: addCopies(copies, t('roster.copy.title')) });
    onClose();
  }

  return (
    <Dialog
      title={t('roster.copy.title')}
      onClose={onClose}
      actions={[
        { label: t(count > 0 ? 'common.cancel' : 'common.close'), onPress: onClose },
        count > 0 && { label: t('roster.copy.confirm', { count }), onPress: copy },
      ]}
    >
      <Loaded query={plan}>
        {({ skipped }) => (
          <>
            <Text>
              {count > 0
                ? t('roster.copy.explanation', { week: format.dateRange(weekOf(date)) })
                : t('roster.copy.nothing')}
            </Text>
            <Skipped skipped={skipped} />
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
