import type { Point } from '@formcoach/contract';
import { Skia, type SkPath } from '@shopify/react-native-skia';

const DOT_RADIUS = 2;

/** Builds one path from open `polylines`, with a dot at each of `dots`. */
export function buildPath(polylines: Point[][], dots: Point[]): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  for (const polyline of polylines) {
    if (polyline.length > 1) builder.addPoly(polyline, false);
  }
  for (const { x, y } of dots) builder.addCircle(x, y, DOT_RADIUS);
  const path = builder.build();
  builder.dispose();
  return path;
}
