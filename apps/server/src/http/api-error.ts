import { ANALYSIS_ERROR_MESSAGES, type AnalysisErrorCode } from '@formcoach/contract';

/** A refusal that the error handler sends as it is. `message` is user-facing; `cause` is only logged. */
export class ApiError extends Error {
  override readonly name: string = 'ApiError';
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** Also thrown for another user's resource, so that a response does not reveal that it exists. */
export class NotFoundError extends ApiError {
  constructor(message: string) {
    super(404, 'not_found', message);
  }
}

export function createVideoError(statusCode: number, code: AnalysisErrorCode): ApiError {
  return new ApiError(statusCode, code, ANALYSIS_ERROR_MESSAGES[code]);
}
