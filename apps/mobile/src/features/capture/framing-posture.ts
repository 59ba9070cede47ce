import type { Exercise } from '@formcoach/contract';

/** The shape of the space that an exercise needs in the frame. */
export type FramingPosture = 'upright' | 'overhead' | 'horizontal';

const OVERHEAD_MOVEMENTS = ['overhead-press', 'pull-up'];
const HORIZONTAL_MOVEMENTS = ['push-up'];

export function getFramingPosture({ movement }: Exercise): FramingPosture {
  if (OVERHEAD_MOVEMENTS.includes(movement)) return 'overhead';
  return HORIZONTAL_MOVEMENTS.includes(movement) ? 'horizontal' : 'upright';
}
