/** The IPC messages that a server process sends to the tool that started it. */
export type ProcessMessage =
  | { type: 'ready'; url: string | null }
  | { type: 'analysis-started'; sessionId: string }
  | { type: 'analysis-ended'; sessionId: string; durationMs: number };

export function sendToParent(message: ProcessMessage): void {
  if (process.connected) process.send?.(message);
}

/** Also makes this process exit if its parent dies. */
export function reportReady(url: string | null): void {
  process.once('disconnect', () => process.exit(1));
  if (!process.connected) process.exit(1);
  sendToParent({ type: 'ready', url });
}
