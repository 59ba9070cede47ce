import { expect, test } from 'vitest';
import { emailSchema, getAthleteLabelKey, isVideoDurationAllowed, signInCodeSchema } from './index';

test('an e-mail address is trimmed and lowercased', () => {
  expect(emailSchema.parse(' Ana@Example.com ')).toBe('ana@example.com');
});

test('a pasted sign-in code may contain spaces', () => {
  expect(signInCodeSchema.parse(' 1234 5678\n')).toBe('12345678');
});

test('athlete label keys ignore case, spacing and Unicode composition', () => {
  expect(getAthleteLabelKey('  JOSE\u0301  Luis ')).toBe('josé luis');
});

test.each([
  [2, false],
  [3, true],
  [120.6, true],
  [125, false],
])('a video of %s s is allowed: %s', (durationSec, expected) => {
  expect(isVideoDurationAllowed(durationSec)).toBe(expected);
});
