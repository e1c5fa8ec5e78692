export { WaitingScreen as default } from '@/components/screens/entrance/WaitingScreen';
