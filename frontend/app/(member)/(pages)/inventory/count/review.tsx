export { ReviewScreen as default } from '@/components/screens/count/ReviewScreen';
