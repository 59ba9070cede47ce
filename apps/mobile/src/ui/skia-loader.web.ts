import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';
import { createElement, type ReactElement } from 'react';
import { Notice } from './notice';
import type { ComponentModule } from './skia-loader';

function LoadFailureNotice(): ReactElement {
  return createElement(Notice, {
    tone: 'offline',
    message: 'This drawing could not be loaded. Reconnect, then reload the page.',
  });
}

export async function importAfterSkiaLoads<Props>(
  importComponent: () => Promise<ComponentModule<Props>>,
): Promise<ComponentModule<Props>> {
  try {
    const canvasKit = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm'));
    await LoadSkiaWeb({ locateFile: () => canvasKit.uri });
    return await importComponent();
  } catch (error) {
    console.warn('Failed to load CanvasKit or a Skia component:', error);
    return { default: LoadFailureNotice };
  }
}
