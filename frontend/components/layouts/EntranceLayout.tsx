import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabTitle } from '@/components/navigation/TabTitle';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { IconCircle } from '@/components/ui/Avatar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LanguageChip } from '@/components/ui/LanguageChip';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, RAISED_SHADOW, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useIsWide } from '@/hooks/layout';
import { useTheme } from '@/hooks/theme';
import type { TextKey } from '@/services/i18n';

const PROMISES: [IconName, TextKey][] = [
  ['map-marker-check-outline', 'entrance.promiseClock'],
  ['package-variant', 'entrance.promiseStock'],
  ['calendar-month-outline', 'entrance.promiseRoster'],
];

function BluePanel() {
  const t = useT();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isWide = useIsWide();
  const align = isWide ? 'left' : 'center';
  return (
    <View
      role="banner"
      style={[
        isWide ? styles.sidePanel : [styles.topPanel, { paddingTop: top + 48 }],
        { backgroundColor: colors.brand },
      ]}
    >
      <Stack gap="xl" style={styles.panelText}>
        <Stack gap="xs">
          <Text variant={isWide ? 'display' : 'heading'} color="onBrand" align={align}>
            {t('entrance.appName')}
          </Text>
          <Text color="onBrand" align={align}>
            {t('entrance.tagline')}
          </Text>
        </Stack>
        {isWide &&
          PROMISES.map(([icon, text]) => (
            <Inline key={icon} gap="m">
              <Icon name={icon} size={28} color="onBrand" />
              <Text variant="strong" color="onBrand" style={styles.promise}>
                {t(text)}
              </Text>
            </Inline>
          ))}
      </Stack>
    </View>
  );
}

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** For a long form: a broader card with a narrower margin. */
  roomy?: boolean;
  children: ReactNode;
}

/** The frame of the pages before someone is an active member. */
export function EntranceLayout({ icon, title, text, roomy, children }: Props) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <AboveKeyboard style={[styles.page, { backgroundColor: colors.background }]}>
      <TabTitle title={title} />
      {isWide && <BluePanel />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[isWide && styles.centred, { paddingBottom: bottom }]}
      >
        {!isWide && <BluePanel />}
        <View role="main" style={[styles.holder, !isWide && styles.overlapping]}>
          <View
            style={[
              styles.card,
              !isWide && styles.narrow,
              roomy && styles.roomy,
              { backgroundColor: colors.surface },
            ]}
          >
            <Stack gap="s" align="center">
              <IconCircle icon={icon} size={68} />
              <Text role="heading" aria-level={1} variant="heading" color="primary" align="center">
                {title}
              </Text>
              {text ? (
                <Text color="muted" align="center">
                  {text}
                </Text>
              ) : null}
            </Stack>
            {children}
          </View>
          <LanguageChip />
        </View>
      </ScrollView>
      <View style={[styles.statusBar, { height: top, backgroundColor: colors.brand }]} />
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  topPanel: {
    alignItems: 'center',
    paddingHorizontal: SPACE.xl,
    paddingBottom: 88,
    borderBottomLeftRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
  sidePanel: {
    width: '45%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xxl,
    borderTopRightRadius: RADIUS.panel,
    borderBottomRightRadius: RADIUS.panel,
  },
  panelText: { width: '100%', maxWidth: 400 },
  promise: { flex: 1 },
  scroller: { flex: 1 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  holder: { alignItems: 'center', gap: SPACE.l, padding: SPACE.l },
  overlapping: { marginTop: -76 },
  card: {
    width: '100%',
    maxWidth: 400,
    padding: SPACE.xxl,
    gap: SPACE.l,
    borderRadius: RADIUS.xl,
    boxShadow: RAISED_SHADOW,
  },
  narrow: { paddingHorizontal: 20, paddingVertical: SPACE.xl },
  roomy: { maxWidth: 640, paddingHorizontal: SPACE.l },
});
