export { NotificationsScreen as default } from '@/components/screens/notifications/NotificationsScreen';
