import type { PhaseRule } from '../movement';
import { AT_TURN, WAY_BACK, WAY_OUT, WHOLE_REP } from './windows';

export function createEccentricFirstPhases(eccentricName: string, concentricName: string): PhaseRule[] {
  return [
    { name: eccentricName, window: WAY_OUT, action: 'eccentric' },
    { name: 'bottom', window: AT_TURN, action: 'isometric' },
    { name: concentricName, window: WAY_BACK, action: 'concentric' },
  ];
}

export function createConcentricFirstPhases(concentricName: string, eccentricName: string): PhaseRule[] {
  return [
    { name: concentricName, window: WAY_OUT, action: 'concentric' },
    { name: 'hold', window: AT_TURN, action: 'isometric' },
    { name: eccentricName, window: WAY_BACK, action: 'eccentric' },
  ];
}

export const HOLD_PHASES: PhaseRule[] = [{ name: 'hold', window: WHOLE_REP, action: 'isometric' }];
