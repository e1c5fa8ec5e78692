export { InviteScreen as default } from '@/components/screens/staff/InviteScreen';
