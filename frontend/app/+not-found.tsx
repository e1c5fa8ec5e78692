export { ToStart as default } from '@/components/navigation/ToStart';
