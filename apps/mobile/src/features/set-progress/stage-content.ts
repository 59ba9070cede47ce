import type { IconName } from '../../ui';
import type { SetStage } from './set-stage';

export type StepName = 'Upload' | 'Queue' | 'Analysis';

export interface StageContent {
  title: string;
  message: string;
  /** Set if the stage advances by itself. */
  step?: StepName;
  /** Set if it does not. */
  stoppedIcon?: IconName;
}

const LEAVE_MESSAGE = 'You can leave this screen. We’ll tell you when the report is ready.';

export const STAGE_CONTENT: Record<SetStage, StageContent> = {
  draft: {
    title: 'Recording kept',
    message: 'You left before this recording was analyzed, so we kept it for you.',
    stoppedIcon: 'content-save-outline',
  },
  offline: {
    title: 'Waiting to upload',
    message: 'You’re offline. This set is saved on your device and is sent as soon as you reconnect.',
    stoppedIcon: 'cloud-off-outline',
  },
  waiting_for_turn: {
    title: 'Waiting to upload',
    message: 'An earlier set is being sent. This one follows by itself.',
    step: 'Upload',
  },
  compressing: { title: 'Preparing video', message: LEAVE_MESSAGE, step: 'Upload' },
  uploading: { title: 'Uploading', message: LEAVE_MESSAGE, step: 'Upload' },
  reconnecting: {
    title: 'Uploading',
    message: 'The connection dropped. Trying again from where it stopped.',
    step: 'Upload',
  },
  paused: {
    title: 'Waiting to upload',
    message:
      'The upload didn’t get through. This set is saved on your device and goes on from where it stopped.',
    stoppedIcon: 'cloud-alert-outline',
  },
  quota_exhausted: {
    title: 'No free analyses left',
    message:
      'This set is saved. It is analyzed when you subscribe, or when your free analyses come back on the 1st.',
    stoppedIcon: 'lock-clock',
  },
  rejected: {
    title: 'This set can’t be sent',
    message: 'It used none of your analyses.',
    stoppedIcon: 'alert-circle-outline',
  },
  on_other_device: {
    title: 'Waiting to upload',
    message: 'The video is on the device that filmed it. Open Form Coach there to send it.',
    stoppedIcon: 'cellphone-link',
  },
  uploaded: {
    title: 'Ready to analyze',
    message: 'The video is uploaded, and you have an analysis to use.',
    stoppedIcon: 'cloud-check-outline',
  },
  queued: { title: 'Queued', message: LEAVE_MESSAGE, step: 'Queue' },
  analyzing: { title: 'Analyzing', message: LEAVE_MESSAGE, step: 'Analysis' },
  failed: {
    title: 'Analysis failed',
    message: 'It used none of your analyses.',
    stoppedIcon: 'alert-circle-outline',
  },
};
