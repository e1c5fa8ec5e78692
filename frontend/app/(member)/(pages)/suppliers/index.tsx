export { SuppliersScreen as default } from '@/components/screens/suppliers/SuppliersScreen';
