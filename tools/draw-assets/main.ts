import { writeFile } from 'node:fs/promises';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../apps/mobile/src/ui/palette';
import { drawFilmingScene, DRAWING_HEIGHT, drawLogbook, drawMark } from './drawings';
import { FRAMING_FIGURES } from './framing-figures';

interface Asset {
  name: string;
  draw: (context: SKRSContext2D) => void;
  widthPx: number;
  heightPx: number;
  /** The fraction of the image's height that the centred drawing fills. */
  fillFraction: number;
  color: string;
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);
/** Keeps the mark's corners inside the circular safe zone (66 of 108 dp) of an Android adaptive icon. */
const ADAPTIVE_FILL_FRACTION = 0.44;

const { accent, onAccent, ink } = LIGHT_PALETTE;
const MARK = { draw: drawMark, widthPx: 1024, heightPx: 1024, fillFraction: 0.64, color: onAccent };
const SMALL_MARK = { ...MARK, widthPx: 96, heightPx: 96, fillFraction: 0.84 };
const ILLUSTRATION = { widthPx: 720, heightPx: 450, fillFraction: 1, color: ink };

const ASSETS: Asset[] = [
  { ...MARK, name: 'icon', backgroundColor: accent },
  { ...MARK, name: 'adaptive-icon', fillFraction: ADAPTIVE_FILL_FRACTION },
  { ...MARK, name: 'monochrome-icon', fillFraction: ADAPTIVE_FILL_FRACTION, color: 'white' },
  { ...MARK, name: 'splash-icon', color: accent },
  { ...MARK, name: 'splash-icon-dark', color: DARK_PALETTE.accent },
  { ...SMALL_MARK, name: 'notification-icon', color: 'white' },
  { ...SMALL_MARK, name: 'favicon', backgroundColor: accent },
  { ...ILLUSTRATION, name: 'illustration-filming', draw: drawFilmingScene },
  { ...ILLUSTRATION, name: 'illustration-logbook', draw: drawLogbook },
  ...FRAMING_FIGURES.map((figure) => ({ ...MARK, ...figure, fillFraction: 1 })),
];

function renderPng({
  draw,
  widthPx,
  heightPx,
  fillFraction,
  color,
  backgroundColor,
}: Asset): Promise<Buffer> {
  const canvas = createCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  if (backgroundColor) {
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, widthPx, heightPx);
  }
  const scale = (heightPx * fillFraction) / DRAWING_HEIGHT;
  context.translate((widthPx * (1 - fillFraction)) / 2, (heightPx * (1 - fillFraction)) / 2);
  context.scale(scale, scale);
  context.fillStyle = color;
  context.strokeStyle = color;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  draw(context);
  return canvas.encode('png');
}

for (const asset of ASSETS) {
  await writeFile(new URL(`${asset.name}.png`, OUTPUT_DIRECTORY), await renderPng(asset));
}
