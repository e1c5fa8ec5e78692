export { AreasScreen as default } from '@/components/screens/areas/AreasScreen';
