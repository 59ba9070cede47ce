/** The shape of the space that an exercise needs in the frame. */
export type FramingPosture = 'upright' | 'overhead' | 'prone' | 'supine';

/** The first entry with a keyword that occurs in the movement's id applies. */
const POSTURE_KEYWORDS: [FramingPosture, RegExp][] = [
  ['overhead', /overhead|snatch|jerk|push-press|devil-press|thruster|wall-ball|slam|get-up|ski-erg/],
  ['overhead', /pull-up|pulldown|muscle-up|hanging|dead-hang|toes-to-bar|handstand|jump|burpee/],
  ['prone', /push-up|plank|superman|arch-hold|rollout|mountain-climber|lying-leg-curl/],
  ['supine', /bench-press|lying|pullover|bridge|inverted-row|sit-up|v-up|hollow|dead-bug|flutter/],
  ['supine', /^crunch|bicycle-crunch|knee-tuck/],
];

export function getFramingPosture(movementId: string): FramingPosture {
  return POSTURE_KEYWORDS.find(([, keywords]) => keywords.test(movementId))?.[0] ?? 'upright';
}
