export { JoinScreen as default } from '@/components/screens/entrance/JoinScreen';
