import { FAR_SIDE_OFFSET, getHeadCenter, type Pose } from '../body';
import { getDirectionDeg } from '../geometry';
import { CONTOURS, OUTLINES } from './anatomy';
import { drawAt, fillEllipse, fillLimb, fillOutline, shadeColor, type Context, type Rgb } from './shapes';

export type Appearance = Record<'skin' | 'hair' | 'shirt' | 'shorts' | 'shoes', Rgb>;

export const ATHLETE_APPEARANCE: Appearance = {
  skin: [205, 148, 112],
  hair: [48, 33, 25],
  shirt: [140, 36, 50],
  shorts: [42, 44, 54],
  shoes: [38, 42, 54],
};

export const BYSTANDER_APPEARANCE: Appearance = {
  skin: [158, 106, 76],
  hair: [26, 22, 22],
  shirt: [54, 104, 156],
  shorts: [62, 62, 66],
  shoes: [190, 70, 52],
};

const TRIM_COLOR: Rgb = [236, 230, 218];
const FAR_SIDE_BRIGHTNESS = 0.78;

function drawLeg(context: Context, pose: Pose, appearance: Appearance, brightness: number): void {
  const { hip, knee, ankle, footDeg = 0 } = pose;
  fillLimb(context, [knee, ankle], CONTOURS.shin, appearance.skin, brightness);
  fillLimb(context, [knee, ankle], CONTOURS.sock, TRIM_COLOR, brightness);
  drawAt(context, ankle, footDeg, () => {
    fillOutline(context, OUTLINES.shoe, shadeColor(appearance.shoes, brightness));
    fillOutline(context, OUTLINES.sole, shadeColor(TRIM_COLOR, brightness));
  });
  fillLimb(context, [hip, knee], CONTOURS.thigh, appearance.skin, brightness);
  fillLimb(context, [hip, knee], CONTOURS.shorts, appearance.shorts, brightness);
}

function drawArm(context: Context, pose: Pose, appearance: Appearance, brightness: number): void {
  const { shoulder, elbow, wrist, bar, handDeg = getDirectionDeg(elbow, wrist) } = pose;
  fillLimb(context, [shoulder, elbow], CONTOURS.upperArm, appearance.skin, brightness);
  fillLimb(context, [shoulder, elbow], CONTOURS.sleeve, appearance.shirt, 1.15 * brightness);
  fillLimb(context, [shoulder, elbow], CONTOURS.cuff, TRIM_COLOR, brightness);
  drawAt(context, wrist, handDeg - 90, () => {
    fillOutline(context, bar ? OUTLINES.fist : OUTLINES.openHand, shadeColor(appearance.skin, brightness));
  });
  fillLimb(context, [elbow, wrist], CONTOURS.forearm, appearance.skin, brightness);
}

function drawHead(context: Context, pose: Pose, { skin, hair }: Appearance): void {
  drawAt(context, getHeadCenter(pose), pose.headDeg, () => {
    const faceGradient = context.createRadialGradient(5, 2, 1, 2, 0, 14);
    faceGradient.addColorStop(0, shadeColor(skin, 1.12));
    faceGradient.addColorStop(1, shadeColor(skin, 0.82));
    fillOutline(context, OUTLINES.face, faceGradient);
    fillOutline(context, OUTLINES.hair, shadeColor(hair, 1));
    fillEllipse(context, [-1.6, -1, 1.7, 2.9], shadeColor(skin, 0.9)); // Ear
    fillEllipse(context, [-1.4, -1, 0.7, 1.5], shadeColor(skin, 0.66));
    fillEllipse(context, [6.9, 1, 1.4, 0.75], '#fff'); // Eye
    fillEllipse(context, [7.5, 1, 0.75], shadeColor(hair, 0.8));
    fillEllipse(context, [7.1, 2.9, 2.1, 0.45], shadeColor(hair, 1)); // Eyebrow
    fillOutline(context, OUTLINES.lips, '#94493f');
  });
}

/** Draws a person from the farthest part to the nearest. `context` must be in the figure's metres. */
export function drawPerson(context: Context, pose: Pose, appearance: Appearance): void {
  context.save();
  context.translate(FAR_SIDE_OFFSET.x, FAR_SIDE_OFFSET.y);
  drawArm(context, pose, appearance, FAR_SIDE_BRIGHTNESS);
  drawLeg(context, pose, appearance, FAR_SIDE_BRIGHTNESS);
  context.restore();

  fillLimb(context, [getHeadCenter(pose), pose.shoulder], CONTOURS.neck, appearance.skin, 0.92);
  fillLimb(context, [pose.shoulder, pose.hip], CONTOURS.pelvis, appearance.shorts, 1);
  drawLeg(context, pose, appearance, 1);
  fillLimb(context, [pose.shoulder, pose.hip], CONTOURS.shirt, appearance.shirt, 1);
  drawHead(context, pose, appearance);
  drawArm(context, pose, appearance, 1);
}
