import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useBadgeCounts } from '@/hooks/dashboard';
import { useT } from '@/hooks/i18n';
import { useIsWide } from '@/hooks/layout';
import { useCan, useMe } from '@/hooks/session';
import { signOutWithCare } from '@/hooks/sign-out';
import { openSection } from '@/services/navigation';
import { DrawerLink } from './DrawerLink';
import { SectionLink } from './SectionLink';
import { DASHBOARD, HOME, sectionPathOf, SECTIONS, SETTINGS, type Section } from './sections';

export function DrawerMenu({ navigation }: DrawerContentComponentProps) {
  const t = useT();
  const can = useCan();
  const { member, business } = useMe();
  const counts = useBadgeCounts();
  const pathname = usePathname();
  const { top, bottom, left } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isShut = useDrawerStatus() === 'closed' && !isWide;
  const [showsManagement, setShowsManagement] = useState(true);

  const managed = SECTIONS.filter(({ managedWith }) => managedWith?.some(can));
  const everyday = SECTIONS.filter(
    (section) => !managed.includes(section) && (section.needs?.some(can) ?? true),
  );

  const open = useLatestCallback((path: Section['path']) => {
    navigation.closeDrawer();
    // In one step with the closing, the new page would take the place of the last in the browser's history.
    if (path !== pathname) requestAnimationFrame(() => openSection(path, pathname === '/'));
  });

  const linkTo = (section: Section): ReactElement => (
    <SectionLink
      key={section.path}
      section={section}
      isActive={section.path === (section.path === '/' ? pathname : sectionPathOf(pathname))}
      count={section.badge && counts[section.badge]}
      onOpen={open}
    />
  );

  return (
    // `inert` keeps the keyboard's focus out of a drawer that is off the screen.
    <View
      role="navigation"
      aria-hidden={isShut}
      {...{ inert: isShut }}
      style={[styles.menu, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <Text variant="title" color="onBrand" numberOfLines={2} style={styles.business}>
        {business.name}
      </Text>
      <ScrollView contentContainerStyle={styles.links}>
        {linkTo(member.role === 'employee' ? HOME : DASHBOARD)}
        {everyday.map(linkTo)}
        {managed.length > 0 && (
          <DrawerLink
            label={t('nav.management')}
            icon="briefcase-outline"
            aria-expanded={showsManagement}
            right={<Icon name={showsManagement ? 'chevron-up' : 'chevron-down'} color="onBrand" />}
            onPress={() => setShowsManagement(!showsManagement)}
          />
        )}
        {showsManagement && <View style={styles.group}>{managed.map(linkTo)}</View>}
        {linkTo(SETTINGS)}
      </ScrollView>
      <Button
        kind="danger"
        size="small"
        icon="logout"
        label={t('nav.signOut')}
        onPress={signOutWithCare}
        style={styles.signOut}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  business: { paddingHorizontal: SPACE.xl, paddingVertical: 15 },
  links: { paddingHorizontal: 10 },
  group: { paddingLeft: SPACE.l },
  signOut: { margin: SPACE.m, borderRadius: RADIUS.pill },
});
