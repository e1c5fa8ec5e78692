import { router } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { Row, Rows } from '@/components/lists/Row';
import { ShiftTasks } from '@/components/screens/checklists/ShiftTasks';
import { ClockCard } from '@/components/screens/clock/ClockCard';
import { AfterFirstFrame } from '@/components/ui/AfterFirstFrame';
import { Banner } from '@/components/ui/Banner';
import { Loaded } from '@/components/ui/States';
import { useOwnShifts } from '@/hooks/home';
import { useT } from '@/hooks/i18n';
import { Colleagues } from './Colleagues';
import { Greeting } from './Greeting';
import { Half, Halves } from './Halves';
import { NextDays } from './NextDays';
import { NextShifts } from './NextShifts';

export function HomeScreen() {
  const t = useT();
  const own = useOwnShifts();
  const shift = own.data?.atHand;

  return (
    <Screen wide title={t('nav.home')}>
      <Greeting />
      <Halves>
        <Half>
          <ClockCard shift={shift} />
          {shift?.note ? <Banner icon="note-text-outline" text={shift.note} /> : null}
          <ShiftTasks />
          <Rows>
            <Row
              chevron
              icon="package-variant"
              title={t('home.runningOut')}
              subtitle={t('home.runningOutHint')}
              onPress={() => router.push('/inventory/running-out')}
            />
          </Rows>
          <AfterFirstFrame>
            <Colleagues shift={shift} />
          </AfterFirstFrame>
        </Half>
        <Half>
          <AfterFirstFrame>
            <Loaded query={own}>{({ next }) => <NextShifts shifts={next} />}</Loaded>
            <NextDays />
          </AfterFirstFrame>
        </Half>
      </Halves>
    </Screen>
  );
}
