import { useMemo } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { ShiftTasks } from '@/components/screens/checklists/ShiftTasks';
import { ClockCard } from '@/components/screens/clock/ClockCard';
import { Loaded } from '@/components/ui/States';
import { useDashboard } from '@/hooks/dashboard';
import { useOwnShifts, useTeamShifts } from '@/hooks/home';
import { useT } from '@/hooks/i18n';
import { useDeferredItems } from '@/hooks/items';
import { together } from '@/hooks/together';
import { Counts } from './Counts';
import { Greeting } from './Greeting';
import { Half, Halves } from './Halves';
import { NextDays } from './NextDays';
import { NextSteps } from './NextSteps';
import { OnShift } from './OnShift';
import { RunningLow } from './RunningLow';

export function DashboardScreen() {
  const t = useT();
  const dashboard = useDashboard();
  const own = useOwnShifts();
  const attendance = together({ dashboard, team: useTeamShifts() });
  const items = useDeferredItems().data;
  const lowItems = useMemo(() => items?.filter(({ low }) => low), [items]);

  return (
    <Screen wide title={t('nav.dashboard')}>
      <Greeting />
      {/* The device's own count includes what was booked without a signal. */}
      <Counts dashboard={dashboard.data} lowStockCount={lowItems?.length ?? dashboard.data?.lowStockCount} />
      <Halves>
        <Half>
          {dashboard.data && <NextSteps dashboard={dashboard.data} />}
          <ClockCard shift={own.data?.atHand} />
          <ShiftTasks />
          <Loaded query={attendance}>
            {({ team, dashboard: { clockedIn } }) => <OnShift team={team} clockedIn={clockedIn} />}
          </Loaded>
        </Half>
        <Half>
          {lowItems && <RunningLow items={lowItems} />}
          <NextDays showsEmpty />
        </Half>
      </Halves>
    </Screen>
  );
}
