/** A native player's `play()` is synchronous, so there is no rejection to handle. */
export function handlePlaybackInterruptions(): void {}
