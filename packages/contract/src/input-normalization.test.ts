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
  ['direction marks', '\u202aana@example.com\u202c'],
  ['full-width characters', 'ａｎａ＠example.com'],
])('an e-mail address may contain %s', (_, email) => {
  expect(emailSchema.parse(email)).toBe('ana@example.com');
});

test('a sign-in code may contain full-width digits', () => {
  expect(signInCodeSchema.parse('１２３４５６７８')).toBe('12345678');
});

test.each([
  ['a typographic apostrophe', 'O’Brien'],
  ['direction marks', "\u2068O'Brien\u2069"],
])('athlete label keys ignore %s', (_, label) => {
  expect(getAthleteLabelKey(label)).toBe("o'brien");
});

test.each([
  [2, false],
  [3, true],
  [120.6, true],
  [125, false],
])('a video of %s s is allowed: %s', (durationSec, expected) => {
  expect(isVideoDurationAllowed(durationSec)).toBe(expected);
});
