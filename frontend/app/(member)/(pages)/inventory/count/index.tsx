export { StocktakeScreen as default } from '@/components/screens/count/StocktakeScreen';
