import { expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import { setUpTestServer } from '../../test/test-server';

const server = await setUpTestServer();

test('history lists the newest recording first', async () => {
  const user = await server.createUser();
  const newer = await user.createSession({ recordedAt: '2026-03-02T10:00:00Z' });
  const older = await user.createSession({ recordedAt: '2026-03-02T11:00:00+02:00' });

  expect((await user.get('/api/sessions')).body).toEqual({ sessions: [newer, older], nextCursor: null });
});

test('pages neither skip nor repeat sessions with equal times, even if the cursor’s is deleted', async () => {
  const user = await server.createUser();
  for (let index = 0; index < 4; index++) await user.createSession();
  const { sessions: expectedSessions } = (await user.get('/api/sessions')).body;

  const firstPage = (await user.get('/api/sessions?limit=2')).body;
  await user.delete(`/api/sessions/${firstPage.sessions[1].id}`);
  const secondPage = (await user.get(`/api/sessions?limit=2&cursor=${firstPage.nextCursor}`)).body;

  expect([...firstPage.sessions, ...secondPage.sessions]).toEqual(expectedSessions);
  expect(secondPage.nextCursor).toBeNull();
});

test('a malformed cursor is refused', async () => {
  const user = await server.createUser();
  expectError(await user.get('/api/sessions?cursor=12_x'), 400, 'invalid_request');
});

test.each([
  ['exerciseId=air-squat', [1, 2]],
  ['athleteLabel=%20JOS%C3%89%20', [1, 3]],
  ['exerciseId=air-squat&athleteLabel=jos%C3%A9', [1]],
  ['athleteLabel=%25', []],
])('the filter %s selects the loads %j', async (query, expectedLoads) => {
  const user = await server.createUser();
  await user.createSession({ loadKg: 1, athleteLabel: 'José' });
  await user.createSession({ loadKg: 2, athleteLabel: 'Bo' });
  await user.createSession({ loadKg: 3, athleteLabel: 'josé', exerciseId: 'deadlift' });

  const { sessions } = (await user.get(`/api/sessions?${query}`)).body;

  expect(sessions.map(({ loadKg }) => loadKg).sort()).toEqual(expectedLoads);
});

test('the progress series has the analyzed sets of one exercise and athlete, oldest first', async () => {
  const user = await server.createUser({ isSubscriber: true });
  await server.startWorker();
  const newer = await user.analyzeSet({ athleteLabel: 'Ana', loadKg: 102.05828325 });
  const older = await user.analyzeSet({ athleteLabel: 'ANA', recordedAt: '2026-03-01T10:00:00.25+01:00' });
  await user.analyzeSet({ athleteLabel: 'Bo' });
  await user.analyzeSet({ athleteLabel: 'Ana', exerciseId: 'back-squat' });
  await user.createSession({ athleteLabel: 'Ana' });

  const { body } = await user.get('/api/progress?exerciseId=air-squat&athleteLabel=ana');

  const expectedPoints = [older, newer].map(({ id, recordedAt, summary, loadKg }) => ({
    sessionId: id,
    recordedAt,
    avgScore: summary.avgScore,
    loadKg,
  }));
  expect(body).toEqual({ points: expectedPoints });
});

test('the progress series of a new user is empty', async () => {
  const user = await server.createUser();
  expect((await user.get('/api/progress?exerciseId=air-squat')).body).toEqual({ points: [] });
});
