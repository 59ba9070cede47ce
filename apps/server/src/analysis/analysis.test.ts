import { AnalysisError } from '@formcoach/contract';
import { beforeEach, expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import { setUpTestServer } from '../../test/test-server';
import { waitUntil } from '../../test/wait-until';

const server = await setUpTestServer();
const { analyzeVideo, blockNextAnalysis } = server.analyzer;
const { notifySetFinished } = server.notifier;
const ATHLETE_POINT = { x: 0.25, y: 0.5, ms: 1000 };

let user;
beforeEach(async () => {
  user = await server.createUser();
  await server.startWorker();
});

test('a running analysis shows its progress', async () => {
  const analysis = blockNextAnalysis();
  const id = await user.uploadSet();

  (await analysis.waitForRequest()).onProgress(0.4);
  await waitUntil(async () => (await user.getSession(id)).progress > 0);

  expect(await user.getSession(id)).toMatchObject({ status: 'analyzing', progress: 0.4 });
});

test('a refused video fails with its cause and is not retried', async () => {
  analyzeVideo.mockRejectedValueOnce(new AnalysisError('no_reps'));

  const session = await user.analyzeSet();

  expect(session).toMatchObject({ status: 'failed', errorMessage: 'No reps detected. Check framing.' });
});

test('a finished set sends one notification', async () => {
  const { id } = await user.analyzeSet();
  await server.waitForEmptyQueue();
  expect(notifySetFinished.mock.calls).toMatchObject([[{ id, status: 'done' }]]);
});

test('a failed set sends one notification', async () => {
  analyzeVideo.mockRejectedValueOnce(new AnalysisError('no_reps'));
  const { id } = await user.analyzeSet();
  await server.waitForEmptyQueue();
  expect(notifySetFinished.mock.calls).toMatchObject([[{ id, errorCode: 'no_reps' }]]);
});

test.each([
  ['fails', () => Promise.reject(new Error('Push service unavailable'))],
  ['hangs', () => new Promise(() => {})],
])('a notifier that %s affects no report', async (_, notify) => {
  notifySetFinished.mockImplementation(notify);
  const sessions = [await user.analyzeSet(), await user.analyzeSet()];
  expect(sessions).toMatchObject([{ status: 'done' }, { status: 'done' }]);
});

test('a re-analysis adds a version and keeps the earlier one', async () => {
  const { id } = await user.analyzeSet();
  const firstReport = await user.getReport(id, 1);

  await user.reanalyzeSet(id);

  expect(await user.getReport(id, 1)).toEqual(firstReport);
  expect(await user.getReport(id, 2)).toMatchObject({ version: 2, validCount: 3 });
});

test('a re-analysis receives the stored tracks', async () => {
  const { id } = await user.analyzeSet();
  await user.reanalyzeSet(id);
  expect(analyzeVideo.mock.lastCall[0].storedTracks).toEqual(
    analyzeVideo.mock.settledResults[0].value.tracks,
  );
});

test('a re-analysis as another exercise moves the session to that exercise', async () => {
  const { id } = await user.analyzeSet();

  expect((await user.reanalyzeSet(id, { exerciseId: 'back-squat' })).exerciseId).toBe('back-squat');

  expect((await user.getReport(id, 1)).exerciseId).toBe('air-squat');
  expect((await user.getReport(id, 2)).exerciseId).toBe('back-squat');
});

test('later re-analyses keep the chosen person', async () => {
  const { id } = await user.analyzeSet();

  await user.reanalyzeSet(id, { athletePoint: ATHLETE_POINT });
  await user.reanalyzeSet(id);

  const athletePoints = analyzeVideo.mock.calls.map(([request]) => request.athletePoint);
  expect(athletePoints).toEqual([undefined, ATHLETE_POINT, ATHLETE_POINT]);
});

test('a failed re-analysis keeps the earlier report and exercise', async () => {
  const { id, summary } = await user.analyzeSet();
  analyzeVideo.mockRejectedValueOnce(new AnalysisError('no_reps'));

  const session = await user.reanalyzeSet(id, { exerciseId: 'pull-up' });

  expect(session).toMatchObject({
    status: 'done',
    errorCode: 'no_reps',
    exerciseId: 'air-squat',
    analysisVersion: 1,
    summary,
  });
});

test('a failed set can be analyzed as another exercise', async () => {
  analyzeVideo.mockRejectedValueOnce(new AnalysisError('no_reps'));
  const { id } = await user.analyzeSet({ exerciseId: 'pull-up' });

  const session = await user.reanalyzeSet(id, { exerciseId: 'air-squat' });

  expect(session).toMatchObject({ status: 'done', exerciseId: 'air-squat', analysisVersion: 1 });
});

test('a failed set does not keep a point at which nobody was found', async () => {
  analyzeVideo.mockRejectedValueOnce(new AnalysisError('no_reps'));
  const { id } = await user.analyzeSet({ exerciseId: 'pull-up' });
  analyzeVideo.mockRejectedValueOnce(new AnalysisError('no_person_at_point'));
  await user.reanalyzeSet(id, { athletePoint: ATHLETE_POINT });

  await user.reanalyzeSet(id, { exerciseId: 'air-squat' });

  expect(analyzeVideo.mock.lastCall[0].athletePoint).toBeUndefined();
});

test('a repeated re-analysis request queues one analysis', async () => {
  const { id } = await user.analyzeSet();
  const analysis = blockNextAnalysis();

  await user.requestBody('POST', `/api/sessions/${id}/reanalyses`, {});
  await user.requestBody('POST', `/api/sessions/${id}/reanalyses`, {});
  analysis.release();
  await server.waitForEmptyQueue();

  expect((await user.getSession(id)).analysisVersion).toBe(2);
});

test('a different re-analysis is refused while one is pending', async () => {
  blockNextAnalysis();
  const id = await user.uploadSet();
  const response = await user.post(`/api/sessions/${id}/reanalyses`, { exerciseId: 'back-squat' });
  expectError(response, 409, 'analysis_in_progress');
});

test('submitting a finished set changes nothing', async () => {
  const { id } = await user.analyzeSet();
  expect((await user.post(`/api/sessions/${id}/submit`)).body.status).toBe('done');
});
