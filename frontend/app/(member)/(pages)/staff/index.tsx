export { StaffScreen as default } from '@/components/screens/staff/StaffScreen';
