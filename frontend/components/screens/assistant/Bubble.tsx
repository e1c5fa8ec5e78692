import type { AssistantMessage } from '@shift/domain/api/assistant';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';

interface Props {
  from: AssistantMessage['role'];
  /** Left out, the message is still being written. */
  text?: string;
}

export function Bubble({ from, text }: Props) {
  const t = useT();
  const { colors } = useTheme();
  return (
    <Card brand={from === 'user'} style={[styles.bubble, styles[from]]}>
      {text === undefined ? (
        <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
      ) : (
        text.split(/\n+/).map((line, index) => (
          <Text key={index} selectable color={from === 'user' ? 'onBrand' : 'text'}>
            {line}
          </Text>
        ))
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: RADIUS.l, paddingVertical: SPACE.m, gap: SPACE.xs },
  user: { alignSelf: 'flex-end', maxWidth: '85%', borderBottomRightRadius: SPACE.xs },
  assistant: { alignSelf: 'flex-start', maxWidth: '96%', borderBottomLeftRadius: SPACE.xs },
});
