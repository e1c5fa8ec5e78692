export { SignInScreen as default } from '@/components/screens/entrance/SignInScreen';
