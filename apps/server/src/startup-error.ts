import { DrizzleQueryError } from 'drizzle-orm';

/** A start-up failure that the operator can correct. `message` is printed without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** Returns a rejection handler that names the failed `action`, its cause and the settings to check. */
export function rethrowAsStartupError(action: string, settingNames: string): (error: unknown) => never {
  return (error) => {
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    // A refused connection to a host with several addresses has a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(`Cannot ${action} (${message || code}). Check ${settingNames}.`, { cause });
  };
}
