const MAX_LOGGED_STDERR_LENGTH = 2000;
/** FFmpeg's exit code when `-max_error_rate` is exceeded. */
const DECODE_ERROR_RATE_EXIT_CODE = 69;
const INVALID_INPUT_PATTERN =
  /Invalid data found when processing input|Format not on whitelist|exceeds specified max pixel count|error reading header|Could not open codec for input stream|End of file/;
const SYSTEM_FAILURE_PATTERN =
  /No space left on device|quota exceeded|Input\/output error|Cannot allocate memory|Too many open files|Resource temporarily unavailable/;

export interface ProcessFailure {
  /** Undefined if the process did not start or was killed. */
  exitCode?: number;
  shortMessage?: string;
  stderr: string;
}

/** A failed ffmpeg or ffprobe process. Unlike an AnalysisError, it is retryable. */
export class FfmpegError extends Error {
  readonly stderr: string;
  /** True only on positive evidence, so that an unknown failure is never attributed to the video. */
  readonly isCausedByInput: boolean;

  constructor(program: string, { exitCode, shortMessage, stderr }: ProcessFailure) {
    super(`${program} failed. ${shortMessage}\n${stderr.slice(-MAX_LOGGED_STDERR_LENGTH)}`);
    this.name = 'FfmpegError';
    this.stderr = stderr;
    this.isCausedByInput =
      exitCode !== undefined &&
      !SYSTEM_FAILURE_PATTERN.test(stderr) &&
      (exitCode === DECODE_ERROR_RATE_EXIT_CODE || INVALID_INPUT_PATTERN.test(stderr));
  }
}
