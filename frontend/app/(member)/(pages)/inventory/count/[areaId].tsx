export { CountAreaScreen as default } from '@/components/screens/count/CountAreaScreen';
