export { ClockScreen as default } from '@/components/screens/clock/ClockScreen';
