import { Drawer } from 'expo-router/drawer';
import { DrawerMenu } from '@/components/navigation/DrawerMenu';
import { useIsAfterFirstFrame } from '@/components/ui/AfterFirstFrame';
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
  // What cannot be seen yet waits for the first page.
  const hasStarted = useIsAfterFirstFrame();
  useLocalPush();
  return (
    <>
      {hasStarted && <CellarKit />}
      <Drawer
        drawerContent={(props) => (isWide || hasStarted) && <DrawerMenu {...props} />}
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
