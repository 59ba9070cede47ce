import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { getServerInfo } from './server-info';

/** Returns the code that the server's SMTP catcher received for `email`. */
export async function waitForSignInCode(email: string): Promise<string> {
  const readCode = () => readFile(path.join(getServerInfo().mailDirectory, email), 'utf8');
  await expect(async () => expect(await readCode()).not.toBe('')).toPass();
  return readCode();
}
