import type { AssistantMessage } from '@shift/domain/api/assistant';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useServerConfig } from '@/hooks/config';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import { Bubble } from './Bubble';

interface Props {
  messages: AssistantMessage[];
  openQuestion: string | undefined;
}

export function Conversation({ messages, openQuestion }: Props) {
  const t = useT();
  const config = useServerConfig().data;
  const { isDemo } = useMe().business;
  const scroller = useRef<ScrollView>(null);
  const showLatest = (): void => scroller.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showLatest}
      onLayout={showLatest}
      contentContainerStyle={styles.content}
    >
      {messages.length === 0 && !openQuestion && (
        <EmptyState icon="chat-outline" title={t('assistant.welcome')} text={t('assistant.scope')} />
      )}
      <Stack role="log" aria-live="polite">
        {messages.map(({ id, role, text }) => (
          <Bubble key={id} from={role} text={text} />
        ))}
        {openQuestion ? (
          <>
            <Bubble from="user" text={openQuestion} />
            <Bubble from="assistant" />
          </>
        ) : null}
      </Stack>
      {config && (
        <Text variant="caption" align="center">
          {config.assistantUsesModel && !isDemo ? t('assistant.byModel') : t('assistant.byRules')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.l, gap: SPACE.m },
});
