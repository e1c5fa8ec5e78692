export { TemplatesScreen as default } from '@/components/screens/checklists/TemplatesScreen';
