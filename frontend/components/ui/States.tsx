import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import type { ApiError } from '@/services/api/api-error';
import { errorText } from '@/services/error-text';
import { IconCircle } from './Avatar';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, action, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} size={72} />
      <Text variant="title" align="center">
        {title}
      </Text>
      {text ? (
        <Text color="muted" align="center">
          {text}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

export function LoadingState() {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
    </View>
  );
}

export interface QueryLike<Data> {
  data: Data | undefined;
  error: ApiError | null;
  refetch: () => unknown;
}

/** Shows what a query has, cached or fresh. Only with nothing to show does it load, fail or say it is offline. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}) {
  const t = useT();
  if (query.data !== undefined) return children(query.data);

  const retry: ButtonProps = {
    label: t('common.retry'),
    kind: 'tonal',
    icon: 'refresh',
    onPress: query.refetch,
  };
  if (query.error?.code === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.offline')}
        text={t('common.notLoadedYet')}
        action={retry}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        text={errorText(query.error)}
        action={retry}
      />
    );
  }
  return <LoadingState />;
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: 420,
    gap: SPACE.s,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.l,
  },
  action: { marginTop: SPACE.s },
});
