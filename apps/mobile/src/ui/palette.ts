/** Colour tokens; LOOK.md describes each one's use. This module imports nothing, so that Node tools can read it. */
export const LIGHT_PALETTE = {
  paper: '#F6F0E4',
  sheet: '#FFFBF3',
  tint: '#ECE2D0',
  ink: '#231A16',
  fadedInk: '#64564C',
  rule: '#D8CBB6',
  accent: '#7A1E2B',
  onAccent: '#FFFBF3',
  valid: '#24643A',
  noRep: '#A83A08',
  attempt: '#465A78',
  chartBar: '#BBAB94',
  scrim: '#181412A6',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

export const DARK_PALETTE: Palette = {
  paper: '#181412',
  sheet: '#231E1B',
  tint: '#302925',
  ink: '#F3EADB',
  fadedInk: '#B9AB9B',
  rule: '#3E352F',
  accent: '#F0A3A8',
  onAccent: '#3D0A12',
  valid: '#86D19B',
  noRep: '#FFA066',
  attempt: '#A9BEE0',
  chartBar: '#5E5148',
  scrim: '#000000B3',
};
