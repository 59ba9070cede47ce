export type { TimeInterval } from './rep-clips';
export { trackPlate } from './track-plate';
