import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { importAfterSkiaLoads, type ComponentModule } from './skia-loader';

/**
 * Loads a module that imports Skia when its default export first renders. Only such modules may import
 * Skia, because a browser must fetch CanvasKit before it evaluates them.
 */
export function createLazySkiaComponent<Props extends object>(
  importComponent: () => Promise<ComponentModule<Props>>,
  fallback?: ReactNode,
): ComponentType<Props> {
  const LazyComponent = lazy(() => importAfterSkiaLoads(importComponent));
  return function SkiaComponent(props: Props) {
    return (
      <Suspense fallback={fallback}>
        <LazyComponent {...props} />
      </Suspense>
    );
  };
}
