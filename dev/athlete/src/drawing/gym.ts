import { drawAt, type Context } from './shapes';

// In centimetres around the athlete's feet. The room extends past the edges of any frame.
const ROOM_EXTENT = 1000;
const WALL_BASE_Y = 24;
const PANELLING_HEIGHT = 78;
const PANEL_WIDTH = 30;
const BAY_WIDTH = 300;

function fillRectangle(
  context: Context,
  [x, y, width, height]: readonly [x: number, y: number, width: number, height: number],
  style: Context['fillStyle'],
): void {
  context.fillStyle = style;
  context.fillRect(x, y, width, height);
}

function fillBand(context: Context, y: number, height: number, style: Context['fillStyle']): void {
  fillRectangle(context, [-ROOM_EXTENT, y, 2 * ROOM_EXTENT, height], style);
}

function drawWall(context: Context): void {
  const gradient = context.createLinearGradient(-200, 0, 200, 250);
  gradient.addColorStop(0, '#d9d2c4');
  gradient.addColorStop(1, '#f1ece1');
  fillBand(context, WALL_BASE_Y, ROOM_EXTENT, gradient);
  fillBand(context, WALL_BASE_Y, PANELLING_HEIGHT, '#b9c4bb');
  for (let x = -ROOM_EXTENT; x < ROOM_EXTENT; x += PANEL_WIDTH) {
    fillRectangle(context, [x, WALL_BASE_Y, 0.8, PANELLING_HEIGHT], '#aebab1');
  }
  fillBand(context, WALL_BASE_Y + PANELLING_HEIGHT, 3, '#f4f0e7');
  fillBand(context, WALL_BASE_Y, 7, '#e9e4d8');
}

function drawFloor(context: Context): void {
  const gradient = context.createLinearGradient(0, WALL_BASE_Y, 0, -40);
  gradient.addColorStop(0, '#8b8781');
  gradient.addColorStop(1, '#6a6661');
  fillBand(context, WALL_BASE_Y - ROOM_EXTENT, ROOM_EXTENT, gradient);
  for (const y of [13, -12]) fillBand(context, y, 0.5, '#00000018');
}

function drawWindow(context: Context, x: number): void {
  const sky = context.createLinearGradient(0, 135, 0, 235);
  sky.addColorStop(0, '#f2f5f0');
  sky.addColorStop(1, '#c6dde9');
  fillRectangle(context, [x, 132, 85, 108], '#fbf8f1');
  fillRectangle(context, [x - 4, 129, 93, 3], '#cfc7b7');
  for (const paneX of [4, 30.5, 57]) {
    for (const paneY of [136, 170, 204]) fillRectangle(context, [x + paneX, paneY, 24, 32], sky);
  }
}

function drawWallBars(context: Context, x: number): void {
  for (let y = 42; y < 236; y += 16) fillRectangle(context, [x, y, 70, 2.6], '#d3b78e');
  for (const postX of [x - 2, x + 68]) fillRectangle(context, [postX, WALL_BASE_Y - 2, 4.5, 222], '#c3a377');
}

/** Draws the static background. It has no circles, which the plate tracker could mistake for a plate. */
export function drawGym(context: Context): void {
  drawAt(context, { x: 0, y: 0 }, 0, () => {
    drawWall(context);
    drawFloor(context);
    for (const bayX of [-BAY_WIDTH, 0, BAY_WIDTH]) {
      drawWindow(context, bayX + 42);
      drawWallBars(context, bayX - 140);
    }
  });
}
