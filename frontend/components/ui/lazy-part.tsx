import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';

interface StandIns {
  loading?: ReactNode;
  missing?: ReactNode;
}

/** A part whose code is fetched when it first shows. If that fails, its page still works, and the next one tries again. */
export function lazyPart<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  { loading, missing }: StandIns = {},
): ComponentType<Props> {
  const newAttempt = (): ComponentType<Props> =>
    lazy(() =>
      load().catch(() => {
        attempt = newAttempt();
        return { default: () => missing };
      }),
    );
  let attempt = newAttempt();

  return function LazyPart(props) {
    const [Part] = useState(() => attempt);
    return (
      <Suspense fallback={loading}>
        <Part {...props} />
      </Suspense>
    );
  };
}
