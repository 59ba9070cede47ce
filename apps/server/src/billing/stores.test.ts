import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createCertificateChain, generateEcKeyPair } from '../../test/stores/certificate-chain';
import { TEST_ENVIRONMENT } from '../../test/test-environment';
import { parseSettings } from '../settings';
import { createStores } from './stores';

const directory = mkdtempSync(path.join(tmpdir(), 'formcoach-store-keys-'));
afterAll(() => rmSync(directory, { recursive: true }));

function createFile(name, content) {
  writeFileSync(path.join(directory, name), content);
  return path.join(directory, name);
}

const { privateKey } = generateEcKeyPair();
const serviceAccountJson = JSON.stringify({ client_email: 'server@example.com', private_key: privateKey });
const APP_STORE_ENVIRONMENT = {
  APP_STORE_BUNDLE_ID: 'com.example.formcoach',
  APP_STORE_APPLE_ID: '1234',
  APP_STORE_ISSUER_ID: 'test-issuer',
  APP_STORE_KEY_ID: 'test-key',
  APP_STORE_KEY_FILE: createFile('key.p8', privateKey),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFile('root.cer', createCertificateChain().rootCertificate),
};
const PLAY_ENVIRONMENT = {
  PLAY_PACKAGE_NAME: 'com.example.formcoach',
  PLAY_SERVICE_ACCOUNT_FILE: createFile('account.json', serviceAccountJson),
  PLAY_PUSH_AUDIENCE: 'test-audience',
  PLAY_PUSH_SERVICE_ACCOUNT: 'push@example.com',
};

async function listStores(environment) {
  return Object.keys(await createStores(parseSettings({ ...TEST_ENVIRONMENT, ...environment })));
}

test.each([
  [[], {}],
  [['app_store'], APP_STORE_ENVIRONMENT],
  [['play_store'], PLAY_ENVIRONMENT],
  [['app_store', 'play_store'], { ...APP_STORE_ENVIRONMENT, ...PLAY_ENVIRONMENT }],
])('creates the gateways %j from their settings', async (expectedStores, environment) => {
  expect(await listStores(environment)).toEqual(expectedStores);
});

test('names the missing variable of a partly configured store', async () => {
  await expect(listStores({ ...PLAY_ENVIRONMENT, PLAY_PUSH_AUDIENCE: '' })).rejects.toThrow(
    'Also set PLAY_PUSH_AUDIENCE.',
  );
});

test.each(['APP_STORE_KEY_FILE', 'APP_STORE_ROOT_CERTIFICATE_FILE', 'PLAY_SERVICE_ACCOUNT_FILE'])(
  'names %s if its file has other content',
  async (name) => {
    await expect(listStores({ [name]: createFile('other.txt', 'text') })).rejects.toThrow(
      `${name}: Expected the path`,
    );
  },
);

test('accepts key files saved with a byte order mark and CRLF line ends', async () => {
  const environment = {
    ...APP_STORE_ENVIRONMENT,
    ...PLAY_ENVIRONMENT,
    APP_STORE_KEY_FILE: createFile('bom.p8', `\uFEFF${privateKey.replaceAll('\n', '\r\n')}`),
    PLAY_SERVICE_ACCOUNT_FILE: createFile('bom.json', `\uFEFF${serviceAccountJson}\r\n`),
  };
  expect(await listStores(environment)).toEqual(['app_store', 'play_store']);
});
