import { createLazySkiaComponent } from '../../ui';

export const OverlayCanvas = createLazySkiaComponent(() => import('./overlay-canvas'));
