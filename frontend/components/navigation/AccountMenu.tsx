import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { OverflowMenu } from '@/components/ui/OverflowMenu';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useBadgeCounts } from '@/hooks/dashboard';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import { useTheme, useThemeChoice } from '@/hooks/theme';

export const AccountMenu = memo(function AccountMenu() {
  const t = useT();
  const { member, business } = useMe();
  const { isDark } = useTheme();
  const [, chooseTheme] = useThemeChoice();
  const { unread } = useBadgeCounts();

  return (
    <OverflowMenu
      icon="account-circle-outline"
      color="onBrand"
      label={t('nav.account')}
      badge={unread}
      header={
        <Inline gap="m" style={styles.header}>
          <Avatar name={member.name} />
          <Stack gap="none" grow>
            <Text variant="strong">{member.name}</Text>
            <Text variant="caption">{business.name}</Text>
          </Stack>
        </Inline>
      }
      items={[
        {
          icon: 'bell-outline',
          label: unread ? `${t('nav.notifications')} (${unread})` : t('nav.notifications'),
          onPress: () => router.navigate('/notifications'),
        },
        { icon: 'cog-outline', label: t('nav.settings'), onPress: () => router.navigate('/settings') },
        isDark
          ? { icon: 'weather-sunny', label: t('nav.lightTheme'), onPress: () => chooseTheme('light') }
          : { icon: 'weather-night', label: t('nav.darkTheme'), onPress: () => chooseTheme('dark') },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
