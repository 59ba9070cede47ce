import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { expectError } from '../../test/expect-error';
import { setUpTestServer } from '../../test/test-server';
import { EXPORT_PAGE_SIZE } from './read-sets';

const server = await setUpTestServer();

async function exportCsvRows(user) {
  return parse(await user.requestBody('GET', '/api/export?format=csv'), { bom: true, columns: true });
}

async function exportJsonSets(user) {
  return (await user.requestBody('GET', '/api/export?format=json')).sets;
}

/** Analyzes the sample set, overrules its rep 2 as valid and strikes its rep 5. */
async function createEditedSet() {
  await server.startWorker();
  const user = await server.createUser();
  const { id } = await user.analyzeSet();
  const { reps } = await user.getReport(id);
  const repEdits = [
    { turnMs: reps[1].turnMs, verdict: 'valid' },
    { turnMs: reps[4].turnMs, verdict: 'struck' },
  ];
  await user.requestBody('PUT', `/api/sessions/${id}/rep-edits`, { repEdits });
  return { user, id };
}

describe('CSV', () => {
  test('has a row per rep, with the edit beside the machine’s verdict', async () => {
    const { user } = await createEditedSet();
    expect(await exportCsvRows(user)).toMatchObject([
      { rep: '1', verdict: 'valid', machine_verdict: 'valid', valid_count: '3', no_rep_count: '1' },
      { rep: '2', verdict: 'valid', machine_verdict: 'no_rep' },
      { rep: '3', verdict: 'valid', machine_verdict: 'valid' },
      { rep: '4', verdict: 'no_rep', machine_verdict: 'no_rep', missed_standards: 'Depth' },
      { rep: '5', verdict: 'struck', machine_verdict: 'valid', score: '' },
    ]);
  });

  test('has one row for a set without a report', async () => {
    const user = await server.createUser();
    const { id } = await user.createSession();
    expect(await exportCsvRows(user)).toMatchObject([
      { set_id: id, status: 'pending_upload', rep: '', load: '' },
    ]);
  });

  test('of a new account is a header with a byte order mark and CRLF', async () => {
    const user = await server.createUser();
    const { body } = await user.get('/api/export?format=csv');
    expect(body.toString()).toMatch(/^\uFEFFrecorded_at,[a-z_,]+\r\n$/);
  });

  test('gives times in the account’s time zone', async () => {
    const user = await server.createUser({ timeZone: 'Pacific/Auckland' });
    await user.createSession({ recordedAt: '2026-03-09T20:30:00.000Z' });
    expect(await exportCsvRows(user)).toMatchObject([{ recorded_at: '2026-03-10 09:30:00' }]);
  });

  test('gives loads in the account’s units', async () => {
    const user = await server.createUser();
    await user.patch('/api/account', { units: 'lb' });
    await user.createSession({ loadKg: 225 * 0.45359237 });
    expect(await exportCsvRows(user)).toMatchObject([{ load: '225', load_unit: 'lb' }]);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Zoë "Z", 李; 💪', 'Zoë "Z", 李; 💪'],
  ])('writes the label %s as the text %s', async (athleteLabel, expectedCell) => {
    const user = await server.createUser();
    await user.createSession({ athleteLabel });
    expect(await exportCsvRows(user)).toMatchObject([{ athlete: expectedCell }]);
  });
});

describe('JSON', () => {
  test('holds each set’s latest report as the API serves it', async () => {
    const { user, id } = await createEditedSet();
    await user.reanalyzeSet(id);
    const sets = await exportJsonSets(user);
    expect(sets.map((set) => set.report)).toEqual([await user.getReport(id, 2)]);
  });

  test('keeps a label unchanged', async () => {
    const user = await server.createUser();
    await user.createSession({ athleteLabel: '=1+1' });
    expect(await exportJsonSets(user)).toMatchObject([{ athleteLabel: '=1+1', report: null }]);
  });

  test('holds no set of another user', async () => {
    await (await server.createUser()).createSession();
    expect(await exportJsonSets(await server.createUser())).toEqual([]);
  });
});

test('sets with equal times appear once each across pages', async () => {
  const user = await server.createUser();
  const sessions = await Promise.all(
    Array.from({ length: EXPORT_PAGE_SIZE + 1 }, () => user.createSession()),
  );
  const exportedIds = (await exportJsonSets(user)).map((set) => set.id);
  expect(exportedIds).toEqual(sessions.map((session) => session.id).sort());
});

test('an unknown format is rejected', async () => {
  const user = await server.createUser();
  expectError(await user.get('/api/export?format=xlsx'), 400, 'invalid_request');
});

test.each(['identity', 'gzip', 'br'])(
  'a failure during a download with encoding %s does not look like a complete file',
  async (encoding) => {
    const { user } = await createEditedSet();
    await user.createSession({ recordedAt: '2026-01-01T00:00:00.000Z' });
    await server.queryRows(`update reports set analysis = '{}'`);
    const isComplete = await user.get('/api/export?format=csv', { 'accept-encoding': encoding }).then(
      (response) => response.status === 200,
      () => false,
    );
    expect(isComplete).toBe(false);
  },
);
