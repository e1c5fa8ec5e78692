import type { KioskBoard } from '@shift/domain/api/kiosk';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Loaded } from '@/components/ui/States';
import { useKioskBoard } from '@/hooks/kiosk';
import { useIsWide } from '@/hooks/layout';
import { useTheme } from '@/hooks/theme';
import { useStayOnScreen } from '@/hooks/use-stay-on-screen';
import { useTimeout } from '@/hooks/use-timeout';
import { useNewVersion } from '@/services/web-app/new-version';
import { KioskFooter, KioskHeader } from './KioskFrame';
import { IdlePanel } from './Panel';
import { PinPanel } from './PinPanel';
import { StaffGrid } from './StaffGrid';

/** A kiosk is never closed, so it loads a new version by itself once nobody is using it. */
const UPDATE_WHEN_IDLE_MS = 60_000;

function Board({ business, staff, refresh }: KioskBoard & { refresh: () => unknown }) {
  const isWide = useIsWide();
  // Each tap on a name starts afresh, also on the same name.
  const [turn, setTurn] = useState<{ number: number; memberId?: string }>({ number: 0 });
  const member = staff.find(({ id }) => id === turn.memberId);
  const install = useNewVersion((state) => state.install);
  useTimeout(() => install?.(), install && !member ? UPDATE_WHEN_IDLE_MS : null);

  function choose(memberId?: string): void {
    setTurn(({ number }) => ({ number: number + 1, memberId }));
    if (memberId) refresh();
  }

  return (
    <View style={styles.board}>
      {(isWide || !member) && (
        <View style={styles.fill}>
          <KioskHeader business={business} />
          <StaffGrid staff={staff} chosenId={member?.id} onChoose={choose} />
          <KioskFooter business={business} />
        </View>
      )}
      {member ? (
        <PinPanel key={turn.number} member={member} business={business} onDone={() => choose()} />
      ) : (
        isWide && <IdlePanel timezone={business.timezone} />
      )}
    </View>
  );
}

export function KioskScreen() {
  const { colors, isDark } = useTheme();
  const board = useKioskBoard();
  useStayOnScreen();

  return (
    <SafeAreaView role="main" style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Loaded query={board}>{(loaded) => <Board {...loaded} refresh={board.refetch} />}</Loaded>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  board: { flex: 1, flexDirection: 'row' },
});
