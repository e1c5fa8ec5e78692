export { RosterScreen as default } from '@/components/screens/roster/RosterScreen';
