import { expect } from 'vitest';

export function expectError(response, status: number, code: string) {
  expect(response).toMatchObject({ status, body: { error: { code } } });
}
