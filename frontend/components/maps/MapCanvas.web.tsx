import { lazyPart } from '@/components/ui/lazy-part';

export const MapCanvas = lazyPart(() => import('./LeafletMap'));
