import type { ChecklistItem, ChecklistRun, ItemResult } from '@shift/domain/api/checklists';
import { itemState, resultOf } from '@shift/domain/checklists/results';
import { dotted } from '@shift/domain/i18n/dotted';
import { useState } from 'react';
import { Row } from '@/components/lists/Row';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { answerItem } from '@/hooks/checklists';
import { useFormat, useT } from '@/hooks/i18n';
import { useMemberName } from '@/hooks/members';
import { haptics } from '@/services/haptics';
import { TemperatureDialog } from './TemperatureDialog';
import { allowedRange, CELSIUS } from './wording';

interface Props {
  run: ChecklistRun;
  item: ChecklistItem;
  isEditable: boolean;
}

const STATE_COLORS = {
  open: 'primary',
  done: 'success',
  unexplained: 'danger',
  corrected: 'warning',
} as const;

/** Who did it, and when. */
function useSignature(result: ItemResult | undefined): string | undefined {
  const format = useFormat();
  const nameOf = useMemberName();
  return result?.done ? dotted(nameOf(result.answeredBy), format.time(result.answeredAt)) : undefined;
}

export function CheckRow({ run, item, isEditable }: Props) {
  const t = useT();
  const result = resultOf(run, item);
  const signature = useSignature(result);
  const isDone = result?.done ?? false;

  function toggle(): void {
    haptics.tap();
    answerItem(run, { itemId: item.id, done: !isDone }, item.label);
  }

  return (
    <Row
      title={item.label}
      subtitle={signature ?? (isEditable ? null : t('checklists.notDone'))}
      checked={isDone}
      onPress={isEditable ? toggle : undefined}
    />
  );
}

export function TemperatureRow({ run, item, isEditable }: Props) {
  const t = useT();
  const format = useFormat();
  const [isMeasuring, setMeasuring] = useState(false);
  const result = resultOf(run, item);
  const signature = useSignature(result);
  const state = itemState(run, item);
  const color = STATE_COLORS[state];
  const valueC = result?.valueC ?? null;

  return (
    <>
      <Row
        left={
          <Icon
            name={state === 'unexplained' || state === 'corrected' ? 'thermometer-alert' : 'thermometer'}
            size={26}
            color={color}
          />
        }
        title={item.label}
        subtitle={allowedRange(t, item)}
        right={
          valueC === null ? (
            <Text variant="label" color={isEditable ? 'primary' : 'muted'}>
              {t(isEditable ? 'checklists.measure' : 'checklists.notDone')}
            </Text>
          ) : (
            <Text variant="title" color={color}>
              {format.quantity(valueC, CELSIUS)}
            </Text>
          )
        }
        onPress={isEditable ? () => setMeasuring(true) : undefined}
      >
        {signature && <Text variant="caption">{signature}</Text>}
        {state === 'unexplained' && (
          <Text variant="label" color="danger">
            {t('checklists.noteMissing')}
          </Text>
        )}
        {result?.correctiveNote && <Text variant="label">{result.correctiveNote}</Text>}
      </Row>
      {isMeasuring && <TemperatureDialog run={run} item={item} onClose={() => setMeasuring(false)} />}
    </>
  );
}
