import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

/** Each drawing uses the context's current stroke and fill, in a coordinate space 100 units high. */
export const DRAWING_HEIGHT = 100;

function createCircle(centerX: number, centerY: number, radius: number): Path2D {
  const circle = new Path2D();
  circle.arc(centerX, centerY, radius, 0, 2 * Math.PI);
  return circle;
}

function strokeDotted(context: SKRSContext2D, svgPath: string): void {
  context.save();
  context.setLineDash([0.01, context.lineWidth * 2.5]);
  context.stroke(new Path2D(svgPath));
  context.restore();
}

/** The app's mark: an athlete at the bottom of a squat, inside a viewfinder's corners. 100 units wide. */
export function drawMark(context: SKRSContext2D): void {
  context.lineWidth = 5;
  context.stroke(new Path2D('M4 22 V4 H22 M78 4 H96 V22 M96 78 V96 H78 M22 96 H4 V78'));
  context.lineWidth = 8;
  context.stroke(new Path2D('M74 39 H46 L30 65 L58 61 L46 82 H58'));
  context.fill(createCircle(53, 23, 8.5));
}

/** A phone on a tripod films an air squat. 160 units wide. */
export function drawFilmingScene(context: SKRSContext2D): void {
  context.lineWidth = 1.6;
  const floor = 'M2 96 H158';
  const phone = 'M17 42 h8 a2 2 0 0 1 2 2 v18 a2 2 0 0 1 -2 2 h-8 a2 2 0 0 1 -2 -2 v-18 a2 2 0 0 1 2 -2 Z';
  const tripod = 'M21 64 V96 M21 76 L10 96 M21 76 L32 96';
  const athlete = 'M148 37 L114 39 L93 73 L123 68 L110 96';
  context.stroke(new Path2D([floor, phone, tripod, athlete].join(' ')));
  context.fill(createCircle(21, 47, 1.4));
  context.stroke(createCircle(120, 26, 8));
  strokeDotted(context, 'M32 44 L100 4 M32 51 L84 91 M74 68 H90 M130 68 H152');
}

/** A logbook page with a rising line. 160 units wide. */
export function drawLogbook(context: SKRSContext2D): void {
  context.lineWidth = 1.6;
  const page = 'M46 4 H116 a2 2 0 0 1 2 2 V94 a2 2 0 0 1 -2 2 H46 a2 2 0 0 1 -2 -2 V6 a2 2 0 0 1 2 -2 Z';
  const binding = [16, 33, 50, 67, 84].map((y) => `M39 ${y} H49`);
  const chart = 'M57 16 V50 H107 M63 42 L74 34 L85 37 L102 20';
  const entries = [62, 73, 84].map((y) => `M57 ${y} l2.5 2.5 l4.5 -5 M70 ${y} H107`);
  context.stroke(new Path2D([page, ...binding, chart, ...entries].join(' ')));
  context.fill(createCircle(102, 20, 2.4));
}
