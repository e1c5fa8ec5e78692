import { DrawerActions, useNavigation, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { present, type Optional } from '@/components/ui/optional';
import { OverflowMenu, type MenuItem } from '@/components/ui/OverflowMenu';
import { Text } from '@/components/ui/Text';
import { APP_BAR_HEIGHT, FONTS, RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useHasColumns, useIsWide } from '@/hooks/layout';
import { useTheme } from '@/hooks/theme';
import { goBack } from '@/services/navigation';
import { AccountMenu } from './AccountMenu';
import { sectionPathOf } from './sections';
import { TabTitle } from './TabTitle';

export interface AppBarProps {
  title: string;
  /** At most two fit beside the title on a small phone. The rest belongs in `menu`. */
  actions?: readonly Optional<IconButtonProps>[];
  menu?: readonly Optional<MenuItem>[];
}

/** The drawer's own pages get its button, and all others a way back. */
const LeadingButton = memo(function LeadingButton() {
  const t = useT();
  const isWide = useIsWide();
  const navigation = useNavigation();
  const path = `/${useRoute().name.replace(/\/?index$/, '')}`;
  const section = sectionPathOf(path);

  if (path !== section)
    return (
      <IconButton
        icon="arrow-left"
        color="onBrand"
        label={t('common.back')}
        onPress={() => goBack(section)}
      />
    );
  if (isWide) return null;
  return (
    <IconButton
      icon="menu"
      color="onBrand"
      label={t('nav.openMenu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
});

export function AppBar({ title, actions, menu = [], main }: AppBarProps & { main?: Optional<ButtonProps> }) {
  const hasRoom = useHasColumns();
  const { colors } = useTheme();
  const { top, right } = useSafeAreaInsets();
  return (
    <View role="banner" style={{ backgroundColor: colors.brand, paddingTop: top, paddingRight: right }}>
      <TabTitle title={title} />
      <View style={styles.bar}>
        <LeadingButton />
        <Text
          role="heading"
          aria-level={1}
          color="onBrand"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {present(actions).map((action) =>
          hasRoom ? (
            <Button key={action.label} kind="inverseText" size="small" {...action} />
          ) : (
            <IconButton key={action.label} color="onBrand" {...action} />
          ),
        )}
        {main && <Button kind="inverse" size="small" style={styles.main} {...main} />}
        <OverflowMenu items={menu} color="onBrand" />
        <AccountMenu />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: APP_BAR_HEIGHT, paddingHorizontal: SPACE.xs },
  main: { marginHorizontal: SPACE.s, paddingRight: SPACE.l, borderRadius: RADIUS.pill },
  title: { flex: 1, paddingLeft: SPACE.m, fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 24 },
});
