export { MemberLayout as default } from '@/components/layouts/MemberLayout';
