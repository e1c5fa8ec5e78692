export { AssistantScreen as default } from '@/components/screens/assistant/AssistantScreen';
