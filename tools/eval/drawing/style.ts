import type { LabelledRep } from '../labels';

export const PICTURE_WIDTH_PX = 1800;
export const FONT = '15px "DejaVu Sans", Arial, sans-serif';
export const BACKGROUND_COLOR = '#ffffff';
export const TEXT_COLOR = '#1b1b1b';

export const VERDICT_COLORS: Record<LabelledRep['verdict'], string> = {
  valid: '#1a7f37',
  no_rep: '#cf222e',
  attempt: '#0b5fd0',
  not_valid: '#9a3fc4',
  unsure: '#666666',
};
