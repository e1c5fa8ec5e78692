import { lazy, Suspense, type ComponentType } from 'react';
import type { Scene } from './scene';

// The map only illustrates. If it cannot be fetched, the screen around it must still work.
const LeafletMap = lazy<ComponentType<Scene>>(() =>
  import('./LeafletMap').catch(() => ({ default: () => null })),
);

export function MapCanvas(scene: Scene) {
  return (
    <Suspense>
      <LeafletMap {...scene} />
    </Suspense>
  );
}
