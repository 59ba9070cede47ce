import { encodedPoseTrackSchema, reportSchema } from '@formcoach/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import { createScriptedResult } from '../../test/scripted-analyzer';
import { setUpTestServer } from '../../test/test-server';

const server = await setUpTestServer();

let user;
let sessionId;
let report;
beforeEach(async () => {
  user = await server.createUser();
  await server.startWorker();
  sessionId = (await user.analyzeSet()).id;
  report = await user.getReport(sessionId);
});

/** `verdictsByIndex` maps a rep's 1-based index to its edit. */
function saveEdits(verdictsByIndex) {
  const repEdits = Object.entries(verdictsByIndex).map(([index, verdict]) => ({
    turnMs: report.reps[index - 1].turnMs,
    verdict,
  }));
  return user.requestBody('PUT', `/api/sessions/${sessionId}/rep-edits`, { repEdits });
}

test('a report matches the contract', () => {
  expect(reportSchema.parse(report)).toEqual(report);
  expect(report).toMatchObject({ sessionId, version: 1, validCount: 3, noRepCount: 2, followUp: null });
});

test('the pose track is served on its own', async () => {
  const { body } = await user.get(`/api/sessions/${sessionId}/reports/1/pose-track`);
  expect(encodedPoseTrackSchema.parse(body).rows).not.toHaveLength(0);
});

test.each(['0', '2', '2/pose-track'])('reports/%s is not found', async (suffix) => {
  expectError(await user.get(`/api/sessions/${sessionId}/reports/${suffix}`), 404, 'not_found');
});

describe('rep edits', () => {
  test('change the report and keep the machine’s call visible', async () => {
    await saveEdits({ 2: 'valid', 4: 'struck' });

    const editedReport = await user.getReport(sessionId);

    expect(editedReport).toMatchObject({ validCount: 4, noRepCount: 0 });
    expect(editedReport.reps[1]).toMatchObject({ verdict: 'valid', edit: { machineVerdict: 'no_rep' } });
  });

  test('change the summary and the progress series', async () => {
    const { summary } = await saveEdits({ 2: 'struck', 4: 'struck' });

    const { points } = (await user.get('/api/progress?exerciseId=air-squat')).body;

    expect(summary.avgScore).toBeGreaterThan(report.avgScore);
    expect(points).toMatchObject([{ avgScore: summary.avgScore }]);
  });

  test('can be undone', async () => {
    await saveEdits({ 2: 'valid' });

    const { summary } = await saveEdits({});

    expect(summary.avgScore).toBe(report.avgScore);
    expect(await user.getReport(sessionId)).toEqual(report);
  });

  test('outlast a re-analysis', async () => {
    await saveEdits({ 2: 'valid' });

    const { summary } = await user.reanalyzeSet(sessionId);

    expect(summary.validCount).toBe(4);
    expect((await user.getReport(sessionId, 2)).reps[1].verdict).toBe('valid');
  });

  test('made during a re-analysis apply to its summary', async () => {
    const analysis = server.analyzer.blockNextAnalysis();
    const reanalysis = user.reanalyzeSet(sessionId);
    await analysis.waitForRequest();

    await saveEdits({ 2: 'valid' });
    analysis.release();

    expect((await reanalysis).summary.validCount).toBe(4);
  });

  test('are refused for a set without a report', async () => {
    const { id } = await user.createSession();
    expectError(await user.put(`/api/sessions/${id}/rep-edits`, { repEdits: [] }), 409, 'no_report');
  });
});

describe('the follow-up', () => {
  async function analyzeNextSet(client, fields = {}) {
    server.analyzer.analyzeVideo.mockImplementationOnce(async ({ exercise }) =>
      createScriptedResult(exercise, ['valid', 'valid']),
    );
    return (await client.analyzeSet({ previousSessionId: sessionId, ...fields })).id;
  }

  test('says whether the previous set’s cue worked', async () => {
    const { followUp } = await user.getReport(await analyzeNextSet(user));
    expect(followUp).toMatchObject({ outcome: 'fixed', text: 'Depth: 2 of 5 missed last set, none now.' });
  });

  test('reflects a later edit of the previous set', async () => {
    const nextId = await analyzeNextSet(user);
    await saveEdits({ 4: 'struck' });
    expect((await user.getReport(nextId)).followUp.text).toContain('1 of 4 missed');
  });

  test('is absent once the previous set is deleted', async () => {
    const nextId = await analyzeNextSet(user);
    await user.delete(`/api/sessions/${sessionId}`);
    expect((await user.getReport(nextId)).followUp).toBeNull();
  });

  test('is absent for another athlete', async () => {
    const nextId = await analyzeNextSet(user, { athleteLabel: 'Bo' });
    expect((await user.getReport(nextId)).followUp).toBeNull();
  });

  test('never reads another user’s set', async () => {
    const otherUser = await server.createUser();
    expect((await otherUser.getReport(await analyzeNextSet(otherUser))).followUp).toBeNull();
  });
});
