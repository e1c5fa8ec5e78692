import { Drawer } from 'expo-router/drawer';
import { DrawerMenu } from '@/components/navigation/DrawerMenu';
import { DRAWER_WIDTH } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useIsWide } from '@/hooks/layout';
import { useLocalPush } from '@/hooks/notifications';
import { useTheme } from '@/hooks/theme';
import { CellarKit } from './CellarKit';

export function MemberLayout() {
  const t = useT();
  const { colors } = useTheme();
  const isWide = useIsWide();
  useLocalPush();
  return (
    <>
      <CellarKit />
      <Drawer
        drawerContent={(props) => <DrawerMenu {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: isWide ? 'permanent' : 'front',
          drawerStyle: {
            width: isWide ? DRAWER_WIDTH : '80%',
            backgroundColor: colors.brand,
            borderRightColor: colors.brandDeep,
          },
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: t('common.close'),
          // The same swipe goes back a page on iOS.
          swipeEnabled: false,
        }}
      />
    </>
  );
}
