import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { createUniqueEmail } from './support/backend';
import { setUpCluster } from './support/cluster';
import { makeUpload, openUpload, sendRequest, signIn } from './support/requests';

const OVERSIZED_BYTES = 65 * 1024 * 1024;
const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

const cluster = setUpCluster();
let email: string;
let token: string;

beforeEach(async () => {
  email = createUniqueEmail();
  token = await signIn(cluster.backend, cluster.first, email);
});

function putBackup(body: unknown, headers?: Record<string, string>) {
  return sendRequest(cluster.first, 'PUT /backup', { token, body, headers });
}

/** Uploads a snapshot that holds `note`, and returns its revision. */
async function storeBackup(note: string, baseRevision: number | null = null): Promise<number> {
  return (await putBackup(makeUpload(note, baseRevision))).body.revision;
}

function getBackup(bearerToken = token, headers?: Record<string, string>) {
  return sendRequest(cluster.second, 'GET /backup', { token: bearerToken, headers });
}

describe('storage', () => {
  test('a new account has no backup', async () => {
    expect(await getBackup()).toMatchObject({ status: 404, body: { error: 'no_backup' } });
  });

  test('any snapshot content is returned unchanged by the other instance', async () => {
    let baseRevision: number | null = null;
    const property = fc.asyncProperty(fc.string({ unit: 'binary' }), async (note) => {
      const { savedAt, snapshot } = makeUpload(note);
      const { revision } = (await putBackup({ savedAt, baseRevision, snapshot })).body;
      baseRevision = revision;
      expect((await getBackup()).body).toEqual({ savedAt, revision, snapshot });
    });
    await fc.assert(property, { numRuns: 20, examples: [['\u0000'], ['\ud800']] });
  });

  test.each([
    ['reordered fields', Object.fromEntries(Object.entries(makeUpload('stored')).reverse())],
    ['an unknown field', { ...makeUpload('stored'), revision: 9 }],
    ['indentation', Buffer.from(JSON.stringify(makeUpload('stored'), null, 2))],
  ])('an upload with %s produces the same download', async (_name, body) => {
    const { savedAt, snapshot } = makeUpload('stored');
    const { revision } = (await putBackup(body)).body;
    expect((await getBackup()).body).toEqual({ savedAt, revision, snapshot });
  });

  test('a gzip body is accepted', async () => {
    await putBackup(gzipSync(JSON.stringify(makeUpload('compressed'))), GZIP_HEADERS);
    expect((await getBackup()).body.snapshot.note).toBe('compressed');
  });

  test('an uncompressed body with Content-Encoding: gzip is accepted', async () => {
    await putBackup(makeUpload('uncompressed'), GZIP_HEADERS);
    expect((await getBackup()).body.snapshot.note).toBe('uncompressed');
  });

  test.each([
    ['gzip', 'gzip'],
    ['identity', null],
  ])('Accept-Encoding %s gets Content-Encoding %s', async (acceptedEncoding, expectedEncoding) => {
    await putBackup(makeUpload('stored'));
    const response = await getBackup(token, { 'Accept-Encoding': acceptedEncoding });
    expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(response.body.snapshot.note).toBe('stored');
  });

  test('a download is not cacheable', async () => {
    await putBackup(makeUpload('stored'));
    expect((await getBackup()).headers.get('Cache-Control')).toBe('no-store');
  });

  test('an account cannot read or replace the backup of another', async () => {
    const revision = await storeBackup('private');
    const otherToken = await signIn(cluster.backend, cluster.second);
    const overwrite = { token: otherToken, body: makeUpload('other', revision) };
    expect((await getBackup(otherToken)).status).toBe(404);
    expect((await sendRequest(cluster.second, 'PUT /backup', overwrite)).status).toBe(409);
    expect((await getBackup()).body.snapshot.note).toBe('private');
  });
});

describe('revisions', () => {
  test.each([null, undefined, 0, 2])(
    'baseRevision %s conflicts with the stored revision',
    async (baseRevision) => {
      await putBackup(makeUpload('stored'));
      const response = await putBackup({ ...makeUpload('stale'), baseRevision });
      expect(response).toMatchObject({ status: 409, body: { error: 'revision_conflict' } });
      expect((await getBackup()).body.snapshot.note).toBe('stored');
    },
  );

  test('a repeated upload succeeds with the same revision', async () => {
    const revision = await storeBackup('stored');
    expect(await putBackup(makeUpload('stored'))).toMatchObject({
      status: 200,
      body: { revision },
    });
  });

  test('a revision from before a database restore cannot replace a newer backup', async () => {
    const { runQuery } = cluster.backend.database;
    const dumpedRevision = await storeBackup('dumped');
    await runQuery('create table dumped_backups as table backups');
    const lostRevision = await storeBackup('lost', dumpedRevision);
    await runQuery('delete from backups');
    await runQuery('insert into backups table dumped_backups');
    await storeBackup('newer', dumpedRevision);

    expect((await putBackup(makeUpload('stale', lostRevision))).status).toBe(409);
    expect((await getBackup()).body.snapshot.note).toBe('newer');
  });

  test('a small revision from an earlier release is accepted as baseRevision', async () => {
    const revision = await storeBackup('stored');
    await cluster.backend.database.runQuery(
      `update backups set revision = 3 where revision = ${revision}`,
    );

    expect((await putBackup(makeUpload('next', 3))).status).toBe(200);
  });

  test('two racing uploads get one 200 and one 409', async () => {
    for (let round = 0; round < 5; round += 1) {
      const baseRevision = (await getBackup()).body.revision ?? null;
      const responses = await Promise.all(
        [cluster.first, cluster.second].map((instance, index) =>
          sendRequest(instance, 'PUT /backup', {
            token,
            body: makeUpload(String(index), baseRevision),
          }),
        ),
      );
      const statuses = responses.map(({ status }) => status);
      expect((await getBackup()).body.snapshot.note).toBe(String(statuses.indexOf(200)));
      expect(statuses.sort()).toEqual([200, 409]);
    }
  });
});

describe('rejected uploads', () => {
  test.each([
    ['snapshot.format', { ...makeUpload(''), snapshot: { format: 'other', version: 1 } }],
    ['snapshot.version', { ...makeUpload(''), snapshot: { format: 'ebbline', version: '1' } }],
    ['savedAt', { ...makeUpload(''), savedAt: 'yesterday' }],
    ['baseRevision', makeUpload('', 2 ** 53)],
    ['JSON', Buffer.from('{"savedAt":')],
  ])('invalid %s gets a 400 that names it', async (name, body) => {
    const expectedBody = { error: 'invalid_request', message: expect.stringContaining(name) };
    expect(await putBackup(body)).toMatchObject({ status: 400, body: expectedBody });
  });

  test('truncated gzip gets 400', async () => {
    const body = gzipSync(JSON.stringify(makeUpload('truncated'))).subarray(0, -10);
    expect((await putBackup(body, GZIP_HEADERS)).status).toBe(400);
  });

  test('an invalid token gets 401 before the body is sent', async () => {
    const { request, status } = await openUpload(cluster.first, 'invalid', 50_000_000);
    expect(await status).toBe(401);
    request.destroy();
  });

  test('a Content-Length above the limit gets 413 before the body is sent', async () => {
    const { request, status } = await openUpload(cluster.first, token, OVERSIZED_BYTES);
    expect(await status).toBe(413);
    request.destroy();
  });

  test('a body that decompresses beyond the limit gets 413', async () => {
    const response = await putBackup(gzipSync(Buffer.alloc(OVERSIZED_BYTES)), GZIP_HEADERS);
    expect(response).toMatchObject({ status: 413, body: { error: 'body_too_large' } });
  });
});

describe('sessions', () => {
  const advanceDays = (dayCount: number) =>
    cluster.backend.database.runQuery(
      `update sessions set expires_at = expires_at - interval '${dayCount * 24} hours'`,
    );

  test('signing out revokes only that token', async () => {
    const otherToken = await signIn(cluster.backend, cluster.first, email);
    expect((await sendRequest(cluster.first, 'POST /auth/sign-out', { token })).status).toBe(204);
    expect((await getBackup()).status).toBe(401);
    expect((await getBackup(otherToken)).status).toBe(404);
  });

  test('a token expires after a year without use', async () => {
    await advanceDays(365);
    expect((await getBackup()).status).toBe(401);
  });

  test('using a token extends its lifetime', async () => {
    await advanceDays(300);
    await getBackup();
    await advanceDays(300);
    expect((await getBackup()).status).toBe(404);
  });

  test('deleting the account removes every token and the backup', async () => {
    const otherToken = await signIn(cluster.backend, cluster.first, email);
    await putBackup(makeUpload('stored'));
    expect((await sendRequest(cluster.first, 'DELETE /account', { token })).status).toBe(204);
    expect((await getBackup(otherToken)).status).toBe(401);
    expect((await getBackup(await signIn(cluster.backend, cluster.first, email))).status).toBe(404);
  });
});
