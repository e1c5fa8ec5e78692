export { RunningOutScreen as default } from '@/components/screens/inventory/RunningOutScreen';
