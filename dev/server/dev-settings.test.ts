import { expect, test } from 'vitest';
import { parseDevSettings } from './dev-settings';

test('unset and blank variables give loopback and the default ports', () => {
  expect(parseDevSettings({ HOST: '', PORT: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    APP_PORT: 8081,
  });
});

test.each([
  [{ PORT: 'http' }, 'PORT is not valid: set it to a port number.'],
  [{ APP_PORT: '70000' }, 'APP_PORT is not valid: set it to a port number.'],
  [{ HOST: '0.0.0.0' }, 'HOST is not valid: set it to this computer’s LAN address'],
  [{ HOST: 'http://192.168.1.20' }, 'HOST is not valid'],
  [{ PORT: '8081' }, 'PORT and APP_PORT are both 8081'],
])('%j is rejected with its remedy', (environment, expectedText) => {
  expect(() => parseDevSettings(environment)).toThrow(expectedText);
});
