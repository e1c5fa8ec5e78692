export { TemplateScreen as default } from '@/components/screens/checklists/TemplateScreen';
