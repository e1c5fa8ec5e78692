export { BusinessScreen as default } from '@/components/screens/settings/BusinessScreen';
