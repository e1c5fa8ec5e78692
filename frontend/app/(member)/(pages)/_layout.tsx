export { PageStack as default } from '@/components/layouts/PageStack';
