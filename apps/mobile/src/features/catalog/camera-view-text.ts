import type { CameraView } from '@formcoach/contract';

export const CAMERA_VIEW_TEXT: Record<CameraView, { name: string; instruction: string }> = {
  side: { name: 'Side view', instruction: 'Film from the side, with the whole body in frame.' },
  oblique: {
    name: '45° view',
    instruction: 'Film from between the front and the side, with the whole body in frame.',
  },
  front: { name: 'Front view', instruction: 'Film from the front, with the whole body in frame.' },
};
