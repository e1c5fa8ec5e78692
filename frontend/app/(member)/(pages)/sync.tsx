export { SyncScreen as default } from '@/components/screens/sync/SyncScreen';
