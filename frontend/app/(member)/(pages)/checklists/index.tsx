export { ChecklistsScreen as default } from '@/components/screens/checklists/ChecklistsScreen';
