export { trackPlate } from './track-plate';
