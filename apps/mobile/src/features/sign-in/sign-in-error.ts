import { ApiError, isServerUnavailable } from '../../api/errors';

/** A refusal, such as a wrong code, has its own message. Every other failure is worth a retry. */
export function isSignInRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isServerUnavailable(error);
}

export function getSignInErrorMessage(error: unknown): string {
  return isSignInRefusal(error) ? error.message : "Can't sign in, try again";
}
