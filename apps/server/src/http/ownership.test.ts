import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SESSION_BODY, TUS_HEADERS, TestClient } from '../../test/test-client';
import { setUpTestServer } from '../../test/test-server';

const server = await setUpTestServer();

const PUBLIC_OPERATION_NAMES = [
  'GET /api/exercises',
  'GET /api/openapi.json',
  'GET /healthz',
  'GET /readyz',
  'POST /api/auth/codes',
  'POST /api/auth/tokens',
  'POST /api/billing/notifications/app-store',
  'POST /api/billing/notifications/play-store',
];

/** Valid for every operation, since unknown fields are ignored. */
const QUERY = 'exerciseId=air-squat&format=json';
const BODY = {
  ...SESSION_BODY,
  loadKg: 99,
  sizeBytes: 10,
  repEdits: [],
  units: 'lb',
  pushToken: 'ExponentPushToken[a]',
  store: 'app_store',
  purchaseToken: 'token',
  purchases: [],
};

const { paths } = (await server.anonymous.get('/api/openapi.json')).body;
const operations = Object.entries(paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { security, parameters = [], requestBody }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    hasBody: requestBody !== undefined,
    needsToken: security?.length !== 0,
    needsSignature: parameters.some(({ name }) => name === 'signature'),
  })),
);
const tokenOperations = operations.filter(({ needsToken }) => needsToken);

function callOperation(client, { method, path, hasBody, needsSignature }, sessionId) {
  const url = `${path.replace('{id}', sessionId).replace('{version}', '1')}?${QUERY}`;
  if (needsSignature && method === 'PATCH') return client.uploadChunk(url);
  return client.request(method, url, hasBody ? BODY : undefined, needsSignature ? TUS_HEADERS : {});
}

async function createOwnerWithSet() {
  const owner = await server.createUser();
  await server.startWorker();
  const { id } = await owner.analyzeSet();
  await server.waitForEmptyQueue();
  return { owner, id };
}

test('only the listed operations need neither a token nor a signature', () => {
  const publicOperations = operations.filter(
    ({ needsToken, needsSignature }) => !needsToken && !needsSignature,
  );
  expect(publicOperations.map(({ name }) => name).sort()).toEqual(PUBLIC_OPERATION_NAMES);
});

test.each(tokenOperations)('$name refuses a missing or unknown token', async (operation) => {
  for (const client of [server.anonymous, new TestClient(server.origin, 'unknown-token')]) {
    expect((await callOperation(client, operation, randomUUID())).status).toBe(401);
  }
});

test('every signed operation refuses a request without a signature, even the owner’s', async () => {
  const { owner, id } = await createOwnerWithSet();
  const signedOperations = operations.filter(({ needsSignature }) => needsSignature);

  for (const client of [server.anonymous, owner, await server.createUser()]) {
    const responses = await Promise.all(
      signedOperations.map((operation) => callOperation(client, operation, id)),
    );
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  }
});

test('every operation treats another user’s session like a missing one', async () => {
  const { id } = await createOwnerWithSet();
  const otherUser = await server.createUser();
  const { body: missingBody } = await otherUser.get(`/api/sessions/${randomUUID()}`);

  for (const operation of tokenOperations.filter(({ path }) => path.includes('{'))) {
    const { status, body } = await callOperation(otherUser, operation, id);
    expect([status, body.error?.code], operation.name).toEqual([404, missingBody.error.code]);
  }
});

test('no operation shows or changes another user’s data', async () => {
  const { owner, id } = await createOwnerWithSet();
  const readOwnerData = async () => [
    (await owner.get('/api/account')).body,
    await owner.getSession(id),
    await server.listMediaKeys(),
  ];
  const expectedData = await readOwnerData();

  for (const operation of tokenOperations) {
    const { status, body } = await callOperation(await server.createUser(), operation, id);
    expect([400, 500], operation.name).not.toContain(status);
    expect(JSON.stringify(body), operation.name).not.toMatch(new RegExp(`${id}|${owner.userId}`));
  }

  expect(await readOwnerData()).toEqual(expectedData);
});
