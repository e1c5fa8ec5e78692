export { ItemScreen as default } from '@/components/screens/item/ItemScreen';
