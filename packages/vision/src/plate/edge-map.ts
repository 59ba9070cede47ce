import type { VideoFrame } from '../frames/decode-frames';

/** Squared gradient, summed over R, G and B, at which an edge has half its full weight. */
const HALF_WEIGHT_ENERGY = 3 * 4 ** 2;
export const EDGE_SCALE = 127;

export interface EdgeFrame extends VideoFrame {
  /**
   * Two values per pixel: the cosine and sine of twice the gradient's angle, times EDGE_SCALE. Doubling the
   * angle makes dark-on-light equal to light-on-dark. The weight saturates, so faint edges count too.
   */
  edges: Int8Array;
}

export function addEdgeMap({ timeMs, widthPx, heightPx, pixels }: VideoFrame): EdgeFrame {
  const rowStride = widthPx * 3;
  const edges = new Int8Array(widthPx * heightPx * 2);
  for (let y = 1; y < heightPx - 1; y++) {
    for (let x = 1; x < widthPx - 1; x++) {
      const pixelIndex = y * widthPx + x;
      let xx = 0;
      let yy = 0;
      let xy = 0;
      for (let offset = pixelIndex * 3; offset < pixelIndex * 3 + 3; offset++) {
        const gradientX = pixels[offset + 3]! - pixels[offset - 3]!;
        const gradientY = pixels[offset + rowStride]! - pixels[offset - rowStride]!;
        xx += gradientX * gradientX;
        yy += gradientY * gradientY;
        xy += gradientX * gradientY;
      }
      const scale = EDGE_SCALE / (xx + yy + HALF_WEIGHT_ENERGY);
      edges[pixelIndex * 2] = (xx - yy) * scale;
      edges[pixelIndex * 2 + 1] = 2 * xy * scale;
    }
  }
  return { timeMs, widthPx, heightPx, pixels, edges };
}
