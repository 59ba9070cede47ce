import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './framing';

/** Returns a view's size (null until its first non-empty layout) and its `onLayout` handler. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, handleLayout];
}
