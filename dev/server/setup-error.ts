/** A missing prerequisite. `message` is one sentence that says what to do. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}
