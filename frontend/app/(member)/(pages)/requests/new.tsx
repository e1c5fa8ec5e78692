export { NewRequestScreen as default } from '@/components/screens/requests/NewRequestScreen';
