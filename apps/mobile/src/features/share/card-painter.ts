import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TextAlign,
  type SkCanvas,
  type SkPaint,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import type { Verdict } from '@formcoach/contract';
import { FONT_FAMILIES, LIGHT_PALETTE, VERDICT_STYLES, type ColorToken } from '../../ui';

const MIN_FONT_SIZE = 24;
const FONT_SIZE_STEP = 2;
const ICON_VIEW_BOX_SIZE = 24;
const ICON_STROKE_WIDTH = 3.5;

const VERDICT_ICON_PATHS: Record<Verdict, string> = {
  valid: 'M3 13 L9 19 L21 6',
  no_rep: 'M5 5 L19 19 M19 5 L5 19',
  attempt: 'M12 3 A9 9 0 0 1 12 21 A9 9 0 0 1 12 3 M10.5 4 V20 M7.5 5 V19 M5 8 V16',
};

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextOptions {
  font: keyof typeof FONT_FAMILIES;
  fontSize: number;
  color?: ColorToken;
  align?: 'Left' | 'Center' | 'Right';
  letterSpacing?: number;
}

function createPaint(color: ColorToken): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(LIGHT_PALETTE[color]));
  return paint;
}

/** Drawing primitives in the light palette, so that a card looks the same whichever theme made it. */
export class CardPainter {
  constructor(
    private readonly canvas: SkCanvas,
    private readonly fontProvider: SkTypefaceFontProvider,
  ) {}

  fillBox({ x, y, width, height }: Box, color: ColorToken): void {
    this.canvas.drawRect(Skia.XYWHRect(x, y, width, height), createPaint(color));
  }

  /** Wraps `text`, reduces the font size until it fits `box`, and centres it vertically. */
  drawText(text: string, box: Box, options: TextOptions): void {
    const paragraph = this.layOutText(text, box.width, options);
    const freeHeight = box.height - paragraph.getHeight();
    if (freeHeight < 0 && options.fontSize > MIN_FONT_SIZE) {
      this.drawText(text, box, { ...options, fontSize: options.fontSize - FONT_SIZE_STEP });
    } else {
      paragraph.paint(this.canvas, box.x, box.y + freeHeight / 2);
    }
  }

  drawPng(pngBase64: string, { x, y }: Box): void {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(pngBase64));
    if (!image) throw new Error('pngBase64 is not a valid PNG.');
    this.canvas.drawImage(image, x, y);
    image.dispose();
  }

  drawVerdictIcon(verdict: Verdict, centerX: number, centerY: number, size: number): void {
    const path = Skia.Path.MakeFromSVGString(VERDICT_ICON_PATHS[verdict]);
    if (!path) throw new Error(`VERDICT_ICON_PATHS.${verdict} is not a valid SVG path.`);
    const paint = createPaint(VERDICT_STYLES[verdict].color);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(ICON_STROKE_WIDTH);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);

    this.canvas.save();
    this.canvas.translate(centerX - size / 2, centerY - size / 2);
    this.canvas.scale(size / ICON_VIEW_BOX_SIZE, size / ICON_VIEW_BOX_SIZE);
    this.canvas.drawPath(path, paint);
    this.canvas.restore();
  }

  private layOutText(text: string, width: number, options: TextOptions): SkParagraph {
    const { font, fontSize, color = 'ink', align = 'Left', letterSpacing = 0 } = options;
    const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign[align] }, this.fontProvider)
      .pushStyle({
        fontFamilies: [FONT_FAMILIES[font]],
        fontSize,
        letterSpacing,
        color: Skia.Color(LIGHT_PALETTE[color]),
      })
      .addText(text)
      .build();
    paragraph.layout(width);
    return paragraph;
  }
}
