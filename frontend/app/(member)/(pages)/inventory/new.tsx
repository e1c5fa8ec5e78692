export { NewItemScreen as default } from '@/components/screens/item/NewItemScreen';
