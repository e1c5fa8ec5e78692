export { RegisterScreen as default } from '@/components/screens/entrance/RegisterScreen';
