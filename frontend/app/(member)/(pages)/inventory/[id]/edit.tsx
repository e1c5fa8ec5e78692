export { EditItemScreen as default } from '@/components/screens/item/EditItemScreen';
