import type { Standards } from '@formcoach/contract';

/** Done for speed, so never told to slow down. */
export const EXPLOSIVE: Standards = { fastLowering: false };
/** The arms work singly or in turn, so the hands are not level. */
export const ONE_ARM: Standards = { unevenArms: false };
export const PAUSED: Standards = { pauseRequired: true };
