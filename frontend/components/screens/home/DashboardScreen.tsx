import { Screen } from '@/components/layouts/Screen';
import { ShiftTasks } from '@/components/screens/checklists/ShiftTasks';
import { ClockCard } from '@/components/screens/clock/ClockCard';
import { useDashboard } from '@/hooks/dashboard';
import { useOwnShifts } from '@/hooks/home';
import { useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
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
  const isAtDesk = useHasColumns();

  return (
    <Screen wide title={t('nav.dashboard')}>
      <Greeting />
      <Counts dashboard={dashboard.data} />
      <NextSteps steps={dashboard.data?.nextSteps ?? []} />
      <Halves>
        <Half>
          {isAtDesk && <OnShiftNow />}
          <ClockCard shift={own.data?.atHand} />
          <ShiftTasks />
          {!isAtDesk && <OnShiftNow />}
          <LaterToday />
        </Half>
        <Half>
          <Applicants count={dashboard.data?.waitingMemberCount} />
          <RunningLow />
          <NextDays showsEmpty />
        </Half>
      </Halves>
    </Screen>
  );
}
