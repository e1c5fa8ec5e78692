export { DetailsScreen as default } from '@/components/screens/staff/DetailsScreen';
