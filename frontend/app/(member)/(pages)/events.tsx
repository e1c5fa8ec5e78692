export { EventsScreen as default } from '@/components/screens/events/EventsScreen';
