import { router } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { Row, Rows } from '@/components/lists/Row';
import { KioskSettings } from '@/components/screens/kiosk/KioskSettings';
import { Avatar } from '@/components/ui/Avatar';
import { useT } from '@/hooks/i18n';
import { useCan, useMe } from '@/hooks/session';
import { AccountSection } from './AccountSection';
import { AppearanceRows } from './AppearanceRows';
import { BusinessSection } from './BusinessSection';
import { NotificationSection } from './NotificationSection';

export function SettingsScreen() {
  const t = useT();
  const runsBusiness = useCan()('settings');
  const { id, name } = useMe().member;
  return (
    <Screen title={t('nav.settings')}>
      <Rows>
        <Row
          chevron
          left={<Avatar name={name} size={52} />}
          title={name}
          subtitle={t('settings.myFile')}
          onPress={() => router.push(`/staff/${id}`)}
        />
      </Rows>
      <AppearanceRows />
      <NotificationSection />
      <KioskSettings />
      {runsBusiness && <BusinessSection />}
      <AccountSection />
    </Screen>
  );
}
