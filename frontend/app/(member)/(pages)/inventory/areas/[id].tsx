export { ShelfScreen as default } from '@/components/screens/areas/ShelfScreen';
