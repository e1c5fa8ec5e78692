import type { Permission } from '@shift/domain/permissions';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar, type AppBarProps } from '@/components/navigation/AppBar';
import { StatusBars } from '@/components/navigation/StatusBars';
import { AboveKeyboard } from '@/components/ui/AboveKeyboard';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FloatingButton, type FloatingButtonProps } from '@/components/ui/FloatingButton';
import type { Optional } from '@/components/ui/optional';
import { EmptyState } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { useCan } from '@/hooks/session';
import { useTheme } from '@/hooks/theme';

const FLOATING_BUTTON_ROOM = 72;

export interface ScreenProps extends AppBarProps {
  /** False for a page that a `List` or a `Table` fills. The content then gets no padding. */
  scroll?: boolean;
  /** For tables and grids: up to 1200 px instead of 760. */
  wide?: boolean;
  /** Without one of these, the page only says so. */
  permission?: Permission | Permission[];
  /** From edge to edge above the content, such as a map or a progress bar. */
  top?: ReactNode;
  /** Stays at the foot, in thumb reach. */
  footer?: ReactNode;
  /** The page's "+". `docked` keeps it off rows that have buttons, and a desktop shows it in the app bar. */
  fab?: Optional<FloatingButtonProps & { docked?: boolean }>;
  children?: ReactNode;
}

/** The frame of every page that a member sees. */
export function Screen({ permission, ...page }: ScreenProps) {
  const t = useT();
  const can = useCan();
  if (!permission || [permission].flat().some(can)) return <Page {...page} />;
  return (
    <Page title={page.title}>
      <EmptyState icon="lock-outline" title={t('errors.not_allowed')} text={t('common.askManager')} />
    </Page>
  );
}

function Page({ scroll = true, wide, top, footer: ownFooter, fab, children, ...appBar }: ScreenProps) {
  const { colors } = useTheme();
  const { bottom, right } = useSafeAreaInsets();
  const column = [styles.column, wide && styles.wide];
  const isAtDesk = useHasColumns();
  const main: Optional<ButtonProps> = fab && { icon: 'plus', ...fab };
  const onPage = !isAtDesk && fab;
  const floating = onPage && !onPage.docked && onPage;
  const footer = main && onPage && !floating ? <Button {...main} /> : ownFooter;
  const homeBar = footer ? 0 : bottom;

  return (
    <AboveKeyboard style={[styles.fill, { backgroundColor: colors.background }]}>
      <AppBar {...appBar} main={isAtDesk && main} />
      <StatusBars />
      <View role="main" style={[styles.fill, { paddingRight: right }]}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            {top}
            <View
              style={[
                column,
                styles.content,
                { marginBottom: homeBar + (floating ? FLOATING_BUTTON_ROOM : 0) },
              ]}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <>
            {top}
            <View style={[column, styles.fill]}>{children}</View>
          </>
        )}
        {floating && (
          <View style={[column, styles.floating, { bottom: homeBar }]}>
            <FloatingButton {...floating} />
          </View>
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom: bottom },
          ]}
        >
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  wide: { maxWidth: 1200 },
  content: { padding: SPACE.l, gap: SPACE.l },
  floating: { position: 'absolute', alignItems: 'flex-end', padding: SPACE.l, pointerEvents: 'box-none' },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.s },
});
