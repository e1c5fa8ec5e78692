export { CreateBusinessScreen as default } from '@/components/screens/business/CreateBusinessScreen';
