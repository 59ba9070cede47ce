import { interpolateValue, type CameraView } from '@formcoach/contract';
import type { Measure } from '../measures/measure';
import type { SignalTerm } from '../movement';

const FRONT_TERM_WEIGHT: Record<CameraView, number> = { side: 0, oblique: 0.5, front: 1 };

/** A term for horizontal motion, which changes no height and so needs a different measure in each view. */
export function blendTermsByView(terms: { side: SignalTerm; front: SignalTerm }): SignalTerm {
  const measure: Measure = {
    ...terms.side.measure,
    getValue: (joints, body, context) => {
      const getProgress = (term: SignalTerm): number =>
        (term.measure.getValue(joints, body, context) - term.start) / (term.target - term.start);
      return interpolateValue(
        getProgress(terms.side),
        getProgress(terms.front),
        FRONT_TERM_WEIGHT[context.view],
      );
    },
  };
  return { measure, start: 0, target: 1 };
}

/** The same motion, started from its other end. */
export function reverseTerm(term: SignalTerm): SignalTerm {
  return { ...term, start: term.target, target: term.start };
}
