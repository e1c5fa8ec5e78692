import { useEffect, useMemo, useState, type ComponentType } from 'react';
import { LoadingState } from '@/components/ui/States';

type LaterPages = typeof import('@/components/later-pages');

let loaded: LaterPages | undefined;

/** One download for all of them, because Expo moves whatever two downloads share into the first one. */
export async function loadLaterPages(): Promise<LaterPages> {
  loaded ??= await import('@/components/later-pages');
  return loaded;
}

/** A route whose code follows the first screen's. With `lazy`, React would hold it back for 300 ms even when it is there. */
export function laterPage(name: Exclude<keyof LaterPages, 'restoreFirstPage'>): ComponentType {
  return function LaterPage() {
    const [pages, setPages] = useState(loaded);
    const [failure, setFailure] = useState<Error>();
    useEffect(() => void loadLaterPages().then(setPages, setFailure), []);
    if (failure) throw failure;
    const Page = pages?.[name] ?? LoadingState;
    // The router renders a route again whenever it is covered or uncovered.
    return useMemo(() => <Page />, [Page]);
  };
}
