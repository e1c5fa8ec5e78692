import type { Member } from '@shift/domain/api/members';
import { byName, createMatcher, fold } from '@shift/domain/i18n/search';
import { idOf } from '@shift/domain/id-of';
import { MEMBER_STATUSES } from '@shift/domain/permissions';
import { manages } from '@shift/domain/staff/authority';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { List, type ListSection } from '@/components/lists/List';
import { Button } from '@/components/ui/Button';
import { SearchBar } from '@/components/ui/SearchBar';
import { Columns } from '@/components/ui/Stack';
import { EmptyState, Loaded } from '@/components/ui/States';
import { useLanguage, useT } from '@/hooks/i18n';
import { useMembers } from '@/hooks/members';
import { useCan, useMe } from '@/hooks/session';
import { AddMemberDialog } from './AddMemberDialog';
import { ApprovalDialog } from './ApprovalDialog';
import { StaffRow } from './StaffRow';

export function StaffScreen() {
  const t = useT();
  const can = useCan();
  const mayAdd = manages(useMe().member, { role: 'employee' });
  const members = useMembers();
  const [isAdding, setAdding] = useState(false);

  const footer = can('staff') && (
    <Columns minWidth={140} gap="s">
      {mayAdd && <Button kind="tonal" label={t('staff.add')} onPress={() => setAdding(true)} />}
      <Button
        icon="account-plus-outline"
        label={t('invite.title')}
        onPress={() => router.push('/staff/invite')}
      />
    </Columns>
  );

  return (
    <Screen title={t('nav.staff')} scroll={false} footer={footer}>
      <Loaded query={members}>{(all) => <StaffList members={all} />}</Loaded>
      {isAdding && <AddMemberDialog onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function StaffList({ members }: { members: Member[] }) {
  const t = useT();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [applicant, setApplicant] = useState<Member | null>(null);

  const sections = useMemo((): ListSection<Member>[] => {
    const matches = createMatcher(query);
    const found = members
      .filter(({ name, personnelNumber }) => matches(fold(`${name} ${personnelNumber ?? ''}`)))
      .sort(byName(language));
    return MEMBER_STATUSES.map((status) => {
      const items = found.filter((member) => member.status === status);
      return { key: status, title: t(`staff.statuses.${status}`), note: String(items.length), items };
    });
  }, [members, query, language, t]);

  const isAlone = members.length === 1 && query === '';
  return (
    <>
      <List
        sections={sections}
        keyOf={idOf}
        renderItem={(member) => <StaffRow member={member} onDecide={setApplicant} />}
        header={
          !isAlone && <SearchBar value={query} onChangeText={setQuery} placeholder={t('common.search')} />
        }
        footer={
          isAlone && (
            <EmptyState icon="account-group-outline" title={t('staff.alone')} text={t('staff.aloneText')} />
          )
        }
        empty={<EmptyState icon="magnify" title={t('common.noMatches')} />}
      />
      {applicant && <ApprovalDialog applicant={applicant} onClose={() => setApplicant(null)} />}
    </>
  );
}
