/**
 * A browser rejects a pending `play()` with an AbortError when the video is paused or removed first.
 * expo-video discards that promise, so the cancellation can only be handled on `window`.
 */
export function handlePlaybackInterruptions(): void {
  window.addEventListener('unhandledrejection', (event) => {
    const { reason } = event;
    const isAbortError = reason instanceof DOMException && reason.name === 'AbortError';
    if (isAbortError && reason.message.includes('play()')) event.preventDefault();
  });
}
