import type { Measure } from './measure';

export const ELAPSED_TIME: Measure = {
  unit: 'sec',
  joints: [],
  getValue: (_, { timeMs }) => timeMs / 1000,
  getShapes: () => [],
};
