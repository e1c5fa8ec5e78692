import type { EntryChange, EntryDetail } from '@shift/domain/api/time-entries';
import { dotted } from '@shift/domain/i18n/dotted';
import type { EntryAction } from '@shift/domain/time/entry';
import { storyOf, type Punch } from '@shift/domain/time/story';
import { Row, Rows } from '@/components/lists/Row';
import type { IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat, useT } from '@/hooks/i18n';
import { TimesChange } from './TimesChange';

const ICONS: Record<EntryAction | Punch['action'], IconName> = {
  clocked_in: 'login',
  clocked_out: 'logout',
  added: 'plus',
  edited: 'pencil-outline',
  corrected: 'comment-check-outline',
  self_reported: 'clock-edit-outline',
  break_entered: 'coffee-outline',
  confirmed: 'check',
  reopened: 'undo',
  wage_changed: 'cash',
  voided: 'cancel',
};

function PunchRow({ punch: { action, at, source, distanceM, accuracyM } }: { punch: Punch }) {
  const t = useT();
  const format = useFormat();
  return (
    <Row
      icon={ICONS[action]}
      title={t(`time.action.${action}`)}
      subtitle={`${format.dateTime(at)} · ${t(`time.source.${source}`)}`}
    >
      {distanceM !== null && accuracyM !== null && (
        <Text variant="caption">
          {t('time.distance', { distance: format.distance(distanceM), accuracy: format.distance(accuracyM) })}
        </Text>
      )}
    </Row>
  );
}

function ChangeRow({ change: { action, at, byName, note, before, after } }: { change: EntryChange }) {
  const t = useT();
  const format = useFormat();
  return (
    <Row
      icon={ICONS[action]}
      title={t(`time.action.${action}`)}
      subtitle={dotted(format.dateTime(at), byName)}
    >
      <TimesChange before={before} after={after} />
      {note ? <Text>{note}</Text> : null}
    </Row>
  );
}

export function EntryHistory({ entry }: { entry: EntryDetail }) {
  const t = useT();
  return (
    <Section title={t('time.history')}>
      <Rows>
        {storyOf(entry).map((step) =>
          'id' in step ? (
            <ChangeRow key={step.id} change={step} />
          ) : (
            <PunchRow key={step.action} punch={step} />
          ),
        )}
      </Rows>
    </Section>
  );
}
