import type { StaffFile } from '@shift/domain/api/members';
import { maySetWage } from '@shift/domain/staff/authority';
import { SINCE_ALWAYS } from '@shift/domain/time/wages';
import { useState } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { useFormat, useT } from '@/hooks/i18n';
import { useToday } from '@/hooks/now';
import { useMe } from '@/hooks/session';
import { WageDialog, type WageDraft } from './WageDialog';

export function WageSection({ file }: { file: StaffFile }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const maySet = maySetWage(useMe().member, file);
  const [draft, setDraft] = useState<WageDraft | null>(null);
  if (!file.wages) return null;

  const newestFirst = [...file.wages].reverse();
  const current = newestFirst.find(({ validFrom }) => validFrom <= today);
  const hasWage = newestFirst.length > 0;
  const addWage = (): void =>
    setDraft({ hourlyWageCents: null, validFrom: hasWage ? today : SINCE_ALWAYS, asksForDate: hasWage });

  return (
    <Section
      title={t('staff.wage')}
      action={maySet ? { label: t('staff.newWage'), onPress: addWage } : undefined}
    >
      <Rows>
        {!hasWage && (
          <Row
            icon="cash-remove"
            iconColor="warning"
            title={t('staff.noWage')}
            subtitle={t('staff.noWageText')}
          />
        )}
        {newestFirst.map((wage) => (
          <Row
            key={wage.validFrom}
            icon="cash"
            iconColor={wage === current ? 'primary' : 'muted'}
            title={format.money(wage.hourlyWageCents)}
            subtitle={
              wage.validFrom === SINCE_ALWAYS
                ? t('staff.wageFromStart')
                : t('staff.wageFrom', { date: format.date(wage.validFrom) })
            }
            tag={
              wage === current &&
              newestFirst.length > 1 && <Tag tone="success" label={t('staff.currentWage')} />
            }
            chevron={maySet}
            onPress={maySet ? () => setDraft({ ...wage, asksForDate: false }) : undefined}
          />
        ))}
      </Rows>
      {draft && <WageDialog member={file} draft={draft} onClose={() => setDraft(null)} />}
    </Section>
  );
}
