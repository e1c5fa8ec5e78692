export { KioskScreen as default } from '@/components/screens/kiosk/KioskScreen';
