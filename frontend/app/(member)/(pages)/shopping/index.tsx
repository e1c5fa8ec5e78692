export { ShoppingScreen as default } from '@/components/screens/shopping/ShoppingScreen';
