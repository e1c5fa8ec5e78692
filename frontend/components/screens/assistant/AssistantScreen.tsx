import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/ui/States';
import { useChat } from '@/hooks/assistant';
import { useT } from '@/hooks/i18n';
import { Composer } from './Composer';
import { Conversation } from './Conversation';

export function AssistantScreen() {
  const t = useT();
  const { history, openQuestion, asking } = useChat();
  return (
    <Screen title={t('nav.assistant')} scroll={false} footer={<Composer asking={asking} />}>
      <Loaded query={history}>
        {(messages) => <Conversation messages={messages} openQuestion={openQuestion} />}
      </Loaded>
    </Screen>
  );
}
