import { useEffect, useState } from 'react';

/** Code that is left out of the start-up bundle, and fetched once when first needed. */
export interface OnDemand<T> {
  load(): Promise<T>;
  readonly loaded: T | undefined;
}

export function onDemand<T>(fetch: () => Promise<T>): OnDemand<T> {
  let loading: Promise<T> | undefined;
  const module = {
    loaded: undefined as T | undefined,
    load: (): Promise<T> =>
      (loading ??= fetch().then(
        (loaded) => (module.loaded = loaded),
        (error: unknown) => {
          loading = undefined;
          throw error;
        },
      )),
  };
  return module;
}

/** Undefined until it has loaded. Unlike Suspense, it adds no delay of its own. */
export function useOnDemand<T>(module: OnDemand<T>, wanted = true): T | undefined {
  const [, setLoaded] = useState(module.loaded !== undefined);
  const [failure, setFailure] = useState<{ error: unknown }>();
  useEffect(() => {
    if (!wanted) return;
    module.load().then(
      () => setLoaded(true),
      (error: unknown) => setFailure({ error }),
    );
  }, [module, wanted]);
  // The screen's error boundary offers to try again.
  if (failure) throw failure.error;
  return module.loaded;
}
