export { ResultScreen as default } from '@/components/screens/count/ResultScreen';
