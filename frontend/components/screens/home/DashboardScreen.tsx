import { Screen } from '@/components/layouts/Screen';
import { ShiftTasks } from '@/components/screens/checklists/ShiftTasks';
import { ClockCard } from '@/components/screens/clock/ClockCard';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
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
          <AfterFirstFrame>
            <ShiftTasks />
            {!isAtDesk && <OnShiftNow />}
            <LaterToday />
          </AfterFirstFrame>
        </Half>
        <Half>
          <AfterFirstFrame>
            <Applicants count={dashboard.data?.waitingMemberCount} />
            <RunningLow />
            <NextDays showsEmpty />
          </AfterFirstFrame>
        </Half>
      </Halves>
    </Screen>
  );
}
