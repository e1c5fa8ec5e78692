import { EntranceLayout } from '@/components/layouts/EntranceLayout';
import { useT } from '@/hooks/i18n';
import { useSession } from '@/hooks/session';
import { WaysOut } from './WaysOut';

/** The socket tells the app when a manager has decided, and the router then moves on. */
export function WaitingScreen() {
  const t = useT();
  const isInactive = useSession().status === 'inactive';
  return (
    <EntranceLayout
      icon={isInactive ? 'account-off-outline' : 'timer-sand'}
      title={t(isInactive ? 'entrance.inactive' : 'entrance.pending')}
      text={t(isInactive ? 'entrance.inactiveText' : 'entrance.pendingText')}
    >
      <WaysOut />
    </EntranceLayout>
  );
}
