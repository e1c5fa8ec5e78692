export { DeliveryScreen as default } from '@/components/screens/orders/DeliveryScreen';
