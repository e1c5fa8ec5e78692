import { laterPage } from '@/components/layouts/later-page';

export default laterPage('ItemScreen');
