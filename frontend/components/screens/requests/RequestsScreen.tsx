import type { StaffRequest } from '@shift/domain/api/requests';
import { daysBetween } from '@shift/domain/calendar';
import { idOf } from '@shift/domain/id-of';
import { mayDecide, REQUEST_TYPES, type RequestType } from '@shift/domain/roster/request';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layouts/Screen';
import { List } from '@/components/lists/List';
import { FilterChips } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { EmptyState, Loaded } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useRequests } from '@/hooks/requests';
import { useMe } from '@/hooks/session';
import { AnswerDialog, type Answering } from './AnswerDialog';
import { RequestCard } from './RequestCard';

const ICONS: Record<RequestType, IconName> = {
  preferredDay: 'calendar-star',
  leave: 'beach',
  sick: 'medical-bag',
};

const isPending = ({ status }: StaffRequest): boolean => status === 'pending';
const soonestFirst = (one: StaffRequest, other: StaffRequest): number => daysBetween(other.from, one.from);

/** Opens where the link points, else where an answer is due, else where something last happened. Then it stays put. */
function useTab(
  requests: StaffRequest[] | undefined,
  linkedId?: string,
): [RequestType, (tab: RequestType) => void] {
  const { member } = useMe();
  const [first, setFirst] = useState<RequestType>();
  const [chosen, choose] = useState<RequestType>();
  if (requests?.length && !first) {
    const due = requests.find((request) => isPending(request) && mayDecide(member, request));
    setFirst(
      (due ?? requests.reduce((latest, request) => (request.updatedAt > latest.updatedAt ? request : latest)))
        .type,
    );
  }
  return [chosen ?? requests?.find(({ id }) => id === linkedId)?.type ?? first ?? 'preferredDay', choose];
}

function Requests({ linkedId }: { linkedId?: string }) {
  const t = useT();
  const query = useRequests();
  const [tab, setTab] = useTab(query.data, linkedId);
  const [answering, setAnswering] = useState<Answering | null>(null);
  const ofType = (wanted: RequestType): StaffRequest[] =>
    query.data?.filter(({ type }) => type === wanted) ?? [];
  const shown = ofType(tab).sort(soonestFirst);

  const tabs = REQUEST_TYPES.map((value) => {
    const [label, waiting] = [t(`requests.tab.${value}`), ofType(value).filter(isPending).length];
    return { value, label: waiting > 0 ? `${label} ${waiting}` : label };
  });

  return (
    <Screen
      scroll={false}
      title={t('nav.requests')}
      fab={{
        docked: true,
        label: t('requests.new'),
        onPress: () => router.push(`/requests/new?type=${tab}`),
      }}
    >
      <View style={styles.tabs}>
        <FilterChips bleed options={tabs} value={tab} onChange={setTab} />
      </View>
      <Loaded query={query}>
        {() => (
          <List
            key={tab}
            cards
            usualHeight={160}
            keyOf={idOf}
            sections={[
              { key: 'waiting', title: t('requests.waiting'), items: shown.filter(isPending) },
              {
                key: 'settled',
                title: t('requests.settled'),
                items: shown.filter((request) => !isPending(request)).reverse(),
              },
            ]}
            renderItem={(request) => (
              <RequestCard request={request} onAnswer={(verdict) => setAnswering({ request, verdict })} />
            )}
            empty={
              <EmptyState
                icon={ICONS[tab]}
                title={t('requests.none')}
                text={t(`requests.emptyHint.${tab}`)}
              />
            }
          />
        )}
      </Loaded>
      {answering && <AnswerDialog {...answering} onClose={() => setAnswering(null)} />}
    </Screen>
  );
}

export function RequestsScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <Requests key={id} linkedId={id} />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
});
