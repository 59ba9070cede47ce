import { lazySkiaComponent } from '../../ui';

export const OverlayCanvas = lazySkiaComponent(() => import('./overlay-canvas'));
