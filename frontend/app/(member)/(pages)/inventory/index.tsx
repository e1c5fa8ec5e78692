export { InventoryScreen as default } from '@/components/screens/inventory/InventoryScreen';
