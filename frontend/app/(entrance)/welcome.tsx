export { WelcomeScreen as default } from '@/components/screens/entrance/WelcomeScreen';
