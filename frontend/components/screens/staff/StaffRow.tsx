import type { Member } from '@shift/domain/api/members';
import { dotted } from '@shift/domain/i18n/dotted';
import { manages } from '@shift/domain/staff/authority';
import { router } from 'expo-router';
import { Row } from '@/components/lists/Row';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { useFormat, useT } from '@/hooks/i18n';
import { useCan, useMe } from '@/hooks/session';

export function StaffRow({ member, onDecide }: { member: Member; onDecide: (applicant: Member) => void }) {
  const t = useT();
  const format = useFormat();
  const can = useCan();
  const me = useMe().member;
  const { id, name, role, status, hourlyWageCents } = member;
  const person = { title: name, left: <Avatar name={name} /> };

  if (status === 'pending') {
    const label = t('staff.review');
    return (
      <Row
        {...person}
        subtitle={format.dateTime(member.joinedAt)}
        actions={
          manages(me, member) && (
            <Button
              kind="tonal"
              size="small"
              label={label}
              accessibilityLabel={`${label}: ${name}`}
              onPress={() => onDecide(member)}
            />
          )
        }
      />
    );
  }

  const opensFile = id === me.id || can('staff') || can('wages');
  const lacksLogin = status === 'active' && member.hasLogin === false;
  const needsWage = can('wages') && status === 'active' && role !== 'owner';
  return (
    <Row
      {...person}
      subtitle={dotted(
        (role !== 'employee' || !lacksLogin) && t(`staff.roles.${role}`),
        lacksLogin && t('staff.noLogin'),
      )}
      right={
        hourlyWageCents === null
          ? needsWage && <Tag tone="warning" label={t('staff.noWage')} />
          : format.money(hourlyWageCents)
      }
      chevron={opensFile}
      onPress={opensFile ? () => router.push(`/staff/${id}`) : undefined}
    />
  );
}
