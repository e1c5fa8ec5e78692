export { EntryScreen as default } from '@/components/screens/time-entries/EntryScreen';
