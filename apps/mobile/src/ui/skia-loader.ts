import type { ComponentType } from 'react';

export interface ComponentModule<Props> {
  default: ComponentType<Props>;
}

/** Skia is linked into the iOS and Android binaries, so there is nothing to wait for. */
export function importAfterSkiaLoads<Props>(
  importComponent: () => Promise<ComponentModule<Props>>,
): Promise<ComponentModule<Props>> {
  return importComponent();
}
