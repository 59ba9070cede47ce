export type { AthleteExercise } from './motions';
export type { ScriptedRep } from './scene';
export { SAMPLE_SET, type AthleteScript } from './script';
export { getScriptTruth, type ScriptTruth } from './truth';
export { getAthleteCameraFeed, getAthleteVideo } from './video';
