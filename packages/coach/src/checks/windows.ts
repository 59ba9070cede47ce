import type { Window } from '../movement';

export const WHOLE_REP: Window = ['start', 'end'];
export const AT_START: Window = ['start', 'start'];
export const BEFORE_REP: Window = ['restStart', 'outbound'];
export const WAY_OUT: Window = ['start', 'arrival'];
export const TO_TURN: Window = ['start', 'turn'];
export const AT_TURN: Window = ['arrival', 'departure'];
export const AROUND_TURN: Window = ['outbound', 'inbound'];
export const FROM_TURN: Window = ['turnEnd', 'end'];
export const WAY_BACK: Window = ['departure', 'end'];
export const AFTER_REP: Window = ['inbound', 'restEnd'];
