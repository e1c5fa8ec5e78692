export { ImportScreen as default } from '@/components/screens/stock-import/ImportScreen';
