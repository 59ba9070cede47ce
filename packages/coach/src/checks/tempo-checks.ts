import { ELAPSED_TIME } from '../measures';
import type { Check, Standard, Window } from '../movement';
import { createMetric, requireAtLeast } from './criteria';
import { AT_TURN } from './windows';

/** Not for explosive movements. */
export function createFastLoweringFault(window: Window, cue: string): Check {
  return {
    id: 'fastLowering',
    label: 'Lowering speed',
    category: 'tempo',
    severity: 1,
    criteria: [requireAtLeast(0.5, createMetric('change', ELAPSED_TIME, window), { tolerance: 0.1 })],
    missed: { title: 'Control the way down', finding: 'lowered in only {measured}', cue },
    met: {
      title: 'Controlled lowering',
      finding: 'took about {measured} to lower',
      cue: 'Keep owning the way down.',
    },
  };
}

export const PAUSE_STANDARD: Standard = {
  id: 'pauseRequired',
  label: 'Pause',
  requirement: 'A clear pause before the way back',
  category: 'tempo',
  severity: 3,
  isOptional: true,
  criteria: [requireAtLeast(0.9, createMetric('change', ELAPSED_TIME, AT_TURN), { tolerance: 0.25 })],
  missed: {
    title: 'Hold the pause',
    finding: 'paused for only {measured}',
    cue: 'Come to a dead stop and count one before you move.',
  },
  met: {
    title: 'Clear pause',
    finding: 'paused for about {measured}',
    cue: 'Keep staying tight through the pause.',
  },
};
