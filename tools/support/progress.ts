/** Replaces the current line of standard error, if that is a terminal. An empty `text` clears the line. */
export function printProgress(text: string): void {
  if (!process.stderr.isTTY) return;
  process.stderr.clearLine(0);
  process.stderr.write(`\r${text}`);
}
