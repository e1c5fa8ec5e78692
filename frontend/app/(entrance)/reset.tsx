export { ResetPasswordScreen as default } from '@/components/screens/entrance/ResetPasswordScreen';
