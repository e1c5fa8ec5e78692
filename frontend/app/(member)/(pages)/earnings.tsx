export { EarningsScreen as default } from '@/components/screens/earnings/EarningsScreen';
