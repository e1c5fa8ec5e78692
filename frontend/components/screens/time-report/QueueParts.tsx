import type { MissedShift, ReviewedEntry } from '@shift/domain/api/time-entries';
import { isPending } from '@shift/domain/time/entry';
import { isAtWork, mayConfirm } from '@shift/domain/time/queue';
import { StyleSheet } from 'react-native';
import { AddEntryDialog } from '@/components/screens/time-entries/AddEntryDialog';
import { EditEntryDialog } from '@/components/screens/time-entries/EditEntryDialog';
import { RemarkTags, StatusTag } from '@/components/screens/time-entries/EntryTags';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/hooks/confirming';
import { useEntrySubject } from '@/hooks/entry-wording';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';

export type QueueItem = ReviewedEntry | MissedShift;

export const isEntry = (item: QueueItem): item is ReviewedEntry => 'clockIn' in item;

export function QueueRemarks({ item }: { item: QueueItem }) {
  const t = useT();
  const { member } = useMe();
  if (!isEntry(item)) return <Tag tone="danger" label={t('timeReport.neverClocked')} />;
  return (
    <Inline wrap gap="xs" style={styles.shrinking}>
      {isAtWork(item) && <StatusTag status="open" />}
      <RemarkTags remarks={item.remarks} />
      {isPending(item.status) && !mayConfirm(member, item) && <Tag label={t('timeReport.ownHours')} />}
      {item.editNote ? (
        <Text variant="caption" numberOfLines={1} style={styles.shrinking}>
          {t('timeReport.edited', { note: item.editNote })}
        </Text>
      ) : null}
    </Inline>
  );
}

interface QueueActionsProps {
  item: QueueItem;
  /** False while the rows have only just moved. */
  isAtRest: boolean;
  onEdit: (item: QueueItem) => void;
}

export function QueueActions({ item, isAtRest, onEdit }: QueueActionsProps) {
  const t = useT();
  const { member } = useMe();
  const confirm = useConfirm();
  const subject = useEntrySubject()(item);
  if (!isEntry(item))
    return <IconButton tinted icon="plus" label={t('time.addFor', subject)} onPress={() => onEdit(item)} />;
  return (
    <>
      <IconButton icon="pencil-outline" label={t('time.editOf', subject)} onPress={() => onEdit(item)} />
      <IconButton
        tinted
        icon="check"
        label={t('time.confirmOf', subject)}
        disabled={confirm.isPending || !isAtRest || !mayConfirm(member, item)}
        onPress={() => confirm.run([item])}
      />
    </>
  );
}

export function QueueDialog({ item, onClose }: { item: QueueItem; onClose: () => void }) {
  return isEntry(item) ? (
    <EditEntryDialog entry={item} onClose={onClose} />
  ) : (
    <AddEntryDialog shift={item} onClose={onClose} />
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
