/** User-facing message for each reason that a video yields no report. */
export const ANALYSIS_ERROR_MESSAGES = {
  video_duration: 'Video must be 3–120 seconds.',
  video_too_large: 'Video must be 300 MB or smaller.',
  video_resolution: 'This video’s resolution is too high. Use 4K or lower.',
  video_empty: 'This file is empty. Choose the video again.',
  video_damaged: 'This video is damaged or was cut short. Export or record it again.',
  video_is_photo: 'This is a photo, not a video. Choose a video of your set.',
  video_is_audio: 'This file has sound but no picture. Choose a video of your set.',
  video_is_playlist: 'This file is a playlist, not a video. Choose the video itself.',
  video_unsupported: 'This file is not a video that we can read. Use MP4, MOV, WebM or AVI.',
  no_person: 'No reps detected. Check framing. Nobody could be seen in this video.',
  no_person_at_point: 'Nobody was found where you tapped. Tap the athlete’s body.',
  joints_not_visible:
    'No reps detected. Check framing. The joints that this exercise needs were never in view.',
  no_reps: 'No reps detected. Check framing.',
} as const;
export type AnalysisErrorCode = keyof typeof ANALYSIS_ERROR_MESSAGES;

/** A deterministic rejection of the input: an automatic retry would fail again. `message` is user-facing. */
export class AnalysisError extends Error {
  readonly code: AnalysisErrorCode;

  constructor(code: AnalysisErrorCode, message: string = ANALYSIS_ERROR_MESSAGES[code]) {
    super(message);
    this.name = 'AnalysisError';
    this.code = code;
  }
}
