import { lazy, Suspense, type ComponentType } from 'react';
import { importAfterSkiaLoads } from './skia-loader';

/**
 * Loads a module that imports Skia when its default export first renders. Only such modules may import
 * Skia, because a browser must fetch CanvasKit before it evaluates them.
 */
export function lazySkiaComponent<Props extends object>(
  importComponent: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const LazyComponent = lazy(() => importAfterSkiaLoads(importComponent));
  return function SkiaComponent(props: Props) {
    return (
      <Suspense>
        <LazyComponent {...props} />
      </Suspense>
    );
  };
}
