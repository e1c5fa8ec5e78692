export { StaffFileScreen as default } from '@/components/screens/staff/StaffFileScreen';
