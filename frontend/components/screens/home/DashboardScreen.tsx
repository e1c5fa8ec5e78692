import { useMemo } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { ShiftTasks } from '@/components/screens/checklists/ShiftTasks';
import { ClockCard } from '@/components/screens/clock/ClockCard';
import { Loaded } from '@/components/ui/States';
import { useDashboard } from '@/hooks/dashboard';
import { useOwnShifts, useTeamShifts } from '@/hooks/home';
import { useT } from '@/hooks/i18n';
import { useDeferredItems } from '@/hooks/items';
import { useHasColumns } from '@/hooks/layout';
import { together } from '@/hooks/together';
import { Applicants } from './Applicants';
import { Counts } from './Counts';
import { Greeting } from './Greeting';
import { Half, Halves } from './Halves';
import { NextDays } from './NextDays';
import { NextSteps } from './NextSteps';
import { LaterToday, OnShiftNow } from './OnShift';
import { RunningLow } from './RunningLow';

export function DashboardScreen() {
  const t = useT();
  const dashboard = useDashboard();
  const own = useOwnShifts();
  const attendance = together({ dashboard, team: useTeamShifts() });
  const items = useDeferredItems().data;
  const lowItems = useMemo(() => items?.filter(({ low }) => low), [items]);
  const isAtDesk = useHasColumns();
  const onShift = <Loaded query={attendance}>{(loaded) => <OnShiftNow {...loaded} />}</Loaded>;

  return (
    <Screen wide title={t('nav.dashboard')}>
      <Greeting />
      {/* The device's own count includes what was booked without a signal. */}
      <Counts dashboard={dashboard.data} lowStockCount={lowItems?.length ?? dashboard.data?.lowStockCount} />
      <NextSteps steps={dashboard.data?.nextSteps ?? []} />
      <Halves>
        <Half>
          {isAtDesk && onShift}
          <ClockCard shift={own.data?.atHand} />
          <ShiftTasks />
          {!isAtDesk && onShift}
          {attendance.data && <LaterToday {...attendance.data} />}
        </Half>
        <Half>
          <Applicants count={dashboard.data?.waitingMemberCount} />
          {lowItems && <RunningLow items={lowItems} />}
          <NextDays showsEmpty />
        </Half>
      </Halves>
    </Screen>
  );
}
