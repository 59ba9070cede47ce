import type { Point } from '@formcoach/contract';
import { clamp } from 'react-native-reanimated';
import { getBounds, type Size } from './framing';

const LABEL_GAP = 14;

/** Returns a label's top left corner inside `viewport`: under `points` if it fits there, else above them. */
export function getLabelPosition(points: Point[], label: Size, viewport: Size): Point {
  const maxX = viewport.width - label.width - LABEL_GAP;
  const maxY = viewport.height - label.height - LABEL_GAP;
  if (points.length === 0) return { x: (viewport.width - label.width) / 2, y: maxY };

  const bounds = getBounds(points);
  const belowY = bounds.y + bounds.height + LABEL_GAP;
  const aboveY = bounds.y - LABEL_GAP - label.height;
  return {
    x: clamp(bounds.x + (bounds.width - label.width) / 2, LABEL_GAP, maxX),
    y: clamp(belowY <= maxY ? belowY : aboveY, LABEL_GAP, maxY),
  };
}
