import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { TEST_ENVIRONMENT } from '../test/test-environment';
import { resolvePackagePath } from './package-path';
import { parseSettings, SETTING_NAMES } from './settings';

const EXAMPLE_FILE = readFileSync(resolvePackagePath('../../.env.example'), 'utf8');

test('every missing required setting is named', () => {
  const names = ['DATABASE_URL', 'SIGNING_SECRET', 'MEDIA_DIRECTORY', 'SMTP_URL', 'MAIL_FROM'];
  expect(() => parseSettings({})).toThrow(names.map((name) => `  ${name}: Required`).join('\n'));
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@localhost/db'],
  ['SIGNING_SECRET', 'short-secret'],
  ['SMTP_URL', 'mail.example.com'],
  ['PORT', 'eighty'],
  ['CORS_ORIGINS', 'app.example.com'],
  ['TRUSTED_PROXIES', 'true'],
])('an invalid %s is named without its value', (name, value) => {
  const parseInvalidSettings = () => parseSettings({ ...TEST_ENVIRONMENT, [name]: value });
  expect(parseInvalidSettings).toThrow(`${name}: `);
  expect(parseInvalidSettings).not.toThrow(value);
});

test('a blank setting takes its default', () => {
  expect(parseSettings({ ...TEST_ENVIRONMENT, PORT: ' ' }).PORT).toBe(3000);
});

test('a list accepts spaces and trailing slashes', () => {
  const settings = parseSettings({
    ...TEST_ENVIRONMENT,
    CORS_ORIGINS: 'https://A.example/, http://localhost:8081,',
  });
  expect(settings.CORS_ORIGINS).toEqual(['https://a.example', 'http://localhost:8081']);
});

test('.env.example lists every setting', () => {
  const listedNames = [...EXAMPLE_FILE.matchAll(/^(?:# )?([A-Z_]+)=/gm)].map(([, name]) => name);
  expect(listedNames.sort()).toEqual(SETTING_NAMES.toSorted());
});

test('.env.example supplies no secret', () => {
  expect(() => parseSettings(parseEnv(EXAMPLE_FILE))).toThrow('SIGNING_SECRET: Required');
});
