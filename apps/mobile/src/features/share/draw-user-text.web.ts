import { FONT_FAMILIES, LIGHT_PALETTE } from '../../ui';
import type { Box, CardPainter, TextOptions } from './card-painter';

/** CanvasKit has no access to the system's fonts, so the browser rasterizes `text`, as one left-aligned line. */
export function drawUserText(
  painter: CardPainter,
  text: string,
  box: Box,
  { font, fontSize, color = 'ink' }: TextOptions,
): void {
  const canvas = document.createElement('canvas');
  canvas.width = box.width;
  canvas.height = box.height;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Failed to create a 2D canvas context.');

  const fontFamilies = `${FONT_FAMILIES[font]}, sans-serif`;
  context.font = `${fontSize}px ${fontFamilies}`;
  const scaleToFit = Math.min(1, box.width / context.measureText(text).width);
  context.font = `${fontSize * scaleToFit}px ${fontFamilies}`;
  context.fillStyle = LIGHT_PALETTE[color];
  context.textBaseline = 'middle';
  context.fillText(text, 0, box.height / 2, box.width);

  const [, pngBase64] = canvas.toDataURL().split(',') as [string, string];
  painter.drawPng(pngBase64, box);
}
