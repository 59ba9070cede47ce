/** An error whose `message` is written for the user. */
export class UserFacingError extends Error {}

/** The request got no response. */
export class ConnectionError extends UserFacingError {}

export class ApiError extends UserFacingError {
  readonly status: number;
  readonly code: string;

  constructor(
    status: number,
    code = 'unknown',
    message = 'The server had a problem. Try again in a moment.',
  ) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function hasHttpStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isQuotaExhausted(error: unknown): boolean {
  return hasHttpStatus(error, 402);
}

export function isNotFound(error: unknown): boolean {
  return hasHttpStatus(error, 404, 410);
}

export function isServerUnavailable(error: unknown): boolean {
  return error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'Something went wrong. Try again.';
}
