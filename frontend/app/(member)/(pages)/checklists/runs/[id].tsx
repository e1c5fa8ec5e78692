export { RunScreen as default } from '@/components/screens/checklists/RunScreen';
