import { useMe } from '@/hooks/session';
import { DashboardScreen } from './DashboardScreen';
import { HomeScreen } from './HomeScreen';

export function StartScreen() {
  return useMe().member.role === 'employee' ? <HomeScreen /> : <DashboardScreen />;
}
