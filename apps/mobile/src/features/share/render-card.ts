import { Skia, type SkImage, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { VERDICT_STYLES } from '../../ui';
import type { CardContent } from './card-content';
import { CardPainter, type Box } from './card-painter';
import { drawUserText } from './draw-user-text';

export const CARD_WIDTH_PX = 1080;
export const CARD_HEIGHT_PX = 1350;

const MARGIN_PX = 80;
const COLUMN = { x: MARGIN_PX, width: CARD_WIDTH_PX - 2 * MARGIN_PX };
const OVERLINE = { font: 'semibold', fontSize: 30, letterSpacing: 3 } as const;

const MIN_LABELED_SLOT_WIDTH_PX = 44;
const MAX_BAR_WIDTH_PX = 84;
const MAX_BAR_HEIGHT_PX = 110;
const BAR_FILL_FRACTION = 0.7;

function drawHeader(painter: CardPainter, { exerciseName, date, details }: CardContent): void {
  const banner = { ...COLUMN, y: 0, height: 120 };
  painter.fillBox({ ...banner, x: 0, width: CARD_WIDTH_PX }, 'accent');
  painter.drawText('Form Coach', banner, { font: 'slab', fontSize: 44, color: 'onAccent' });
  painter.drawText(date.toUpperCase(), banner, { ...OVERLINE, color: 'onAccent', align: 'Right' });

  painter.drawText(
    exerciseName,
    { ...COLUMN, y: 152, height: details ? 140 : 190 },
    { font: 'slab', fontSize: 92 },
  );
  drawUserText(
    painter,
    details,
    { ...COLUMN, y: 284, height: 60 },
    { font: 'regular', fontSize: 42, color: 'fadedInk' },
  );
}

function drawScore(painter: CardPainter, { score, verdictCounts }: CardContent): void {
  const top = 372;
  painter.fillBox({ ...COLUMN, y: top, height: 5 }, 'ink');
  painter.drawText('AVERAGE SCORE', { ...COLUMN, y: top + 24, height: 44 }, OVERLINE);
  painter.drawText(
    score,
    { x: MARGIN_PX - 8, y: top + 4, width: 500, height: 380 },
    { font: 'slab', fontSize: 280 },
  );

  verdictCounts.forEach(({ verdict, count }, index) => {
    const { label, color } = VERDICT_STYLES[verdict];
    const row = { x: 600, y: top + 5 + index * 104, width: 400, height: 104 };
    painter.drawVerdictIcon(verdict, row.x + 20, row.y + row.height / 2, 40);
    painter.drawText(label, { ...row, x: row.x + 60 }, { font: 'semibold', fontSize: 42, color });
    painter.drawText(String(count), row, { font: 'slab', fontSize: 64, color, align: 'Right' });
    painter.fillBox({ ...row, y: row.y + row.height, height: 2 }, 'rule');
  });
}

function drawReps(painter: CardPainter, { reps, bestRep }: CardContent): void {
  const heading = { ...COLUMN, y: 736, height: 56 };
  painter.drawText('REP BY REP', heading, OVERLINE);
  if (bestRep) {
    const text = `Best: rep ${bestRep.index}, score ${bestRep.score}`;
    painter.drawText(text, heading, { font: 'semibold', fontSize: 36, color: 'accent', align: 'Right' });
  }
  painter.fillBox({ ...COLUMN, y: heading.y + heading.height + 4, height: 5 }, 'ink');

  const baselineY = 976;
  const slotWidth = COLUMN.width / reps.length;
  const width = Math.min(MAX_BAR_WIDTH_PX, slotWidth * BAR_FILL_FRACTION);
  reps.forEach(({ score, verdict }, index) => {
    const { color } = VERDICT_STYLES[verdict];
    const slotX = MARGIN_PX + index * slotWidth;
    const height = (score / 100) * MAX_BAR_HEIGHT_PX;
    painter.fillBox({ x: slotX + (slotWidth - width) / 2, y: baselineY - height, width, height }, color);
    if (slotWidth < MIN_LABELED_SLOT_WIDTH_PX) return;

    const scoreBox = { x: slotX, y: baselineY - height - 50, width: slotWidth, height: 48 };
    painter.drawText(String(score), scoreBox, {
      font: 'slab',
      fontSize: Math.min(36, slotWidth / 2),
      align: 'Center',
    });
    painter.drawVerdictIcon(verdict, slotX + slotWidth / 2, baselineY + 28, 28);
  });
  painter.fillBox({ ...COLUMN, y: baselineY, height: 2 }, 'rule');
}

function drawCue(painter: CardPainter, cue: string): void {
  const note: Box = { ...COLUMN, y: 1056, height: 224 };
  const textColumn = { x: note.x + 48, width: note.width - 84 };
  painter.fillBox(note, 'tint');
  painter.fillBox({ ...note, width: 12 }, 'accent');
  painter.drawText(
    'FOR THE NEXT SET',
    { ...textColumn, y: note.y + 22, height: 44 },
    { ...OVERLINE, color: 'accent' },
  );
  painter.drawText(cue, { ...textColumn, y: note.y + 68, height: 134 }, { font: 'slab', fontSize: 50 });
}

export function renderCard(content: CardContent, fontProvider: SkTypefaceFontProvider): SkImage {
  // A raster surface needs no GPU context, so it works on the JavaScript thread.
  const surface = Skia.Surface.Make(CARD_WIDTH_PX, CARD_HEIGHT_PX);
  if (!surface) throw new Error(`Failed to allocate a ${CARD_WIDTH_PX}x${CARD_HEIGHT_PX} Skia surface.`);
  const painter = new CardPainter(surface.getCanvas(), fontProvider);

  painter.fillBox({ x: 0, y: 0, width: CARD_WIDTH_PX, height: CARD_HEIGHT_PX }, 'paper');
  drawHeader(painter, content);
  drawScore(painter, content);
  drawReps(painter, content);
  if (content.cue) drawCue(painter, content.cue);

  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
