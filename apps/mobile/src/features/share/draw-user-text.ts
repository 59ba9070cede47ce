import type { Box, CardPainter, TextOptions } from './card-painter';

/** Draws text in any script. On iOS and Android, Skia falls back to the system's fonts by itself. */
export function drawUserText(painter: CardPainter, text: string, box: Box, options: TextOptions): void {
  painter.drawText(text, box, options);
}
