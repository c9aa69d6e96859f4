import { parseConfig } from '../../server/src/config';
import { createUniqueEmail } from './support/backend';
import { setUpCluster } from './support/cluster';
import { makeUpload, openUpload, postSignIn, sendRequest, signIn } from './support/requests';
import { REJECTED_RECIPIENT } from './support/smtp-inbox';

const cluster = setUpCluster();

describe('startup', () => {
  test('every missing setting is named', () => {
    const names = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET'];
    expect(() => parseConfig({})).toThrow(names.map((name) => `${name} is not set.`).join('\n'));
  });

  test.each([
    ['AUTH_SECRET', 'short'],
    ['PORT', 'http'],
    ['SMTP_URL', 'mail.example.com'],
    ['TRUST_PROXY', '1'],
  ])('%s=%s is rejected', (name, value) => {
    expect(() => parseConfig({ [name]: value })).toThrow(`${name} must`);
  });

  test('the process exits when a setting is missing', async () => {
    await expect(cluster.backend.startInstance({ AUTH_SECRET: '' })).rejects.toThrow(
      'Exit code 1: AUTH_SECRET is not set.',
    );
  });

  test('the process exits when it cannot connect to the database', async () => {
    const environment = {
      DATABASE_URL: cluster.backend.database.url.replace('_test_', '_absent_'),
    };
    await expect(cluster.backend.startInstance(environment)).rejects.toThrow(
      'Exit code 1: Cannot connect to DATABASE_URL',
    );
  });
});

describe('termination', () => {
  async function startPartialUpload() {
    const instance = await cluster.backend.startInstance();
    const token = await signIn(cluster.backend, instance);
    const response = await sendRequest(instance, 'PUT /backup', { token, body: makeUpload('old') });
    const { revision } = response.body;
    const body = JSON.stringify(makeUpload('new'.repeat(100_000), revision));
    const { request, status } = await openUpload(instance, token, body.length);
    await new Promise((resolve) => request.write(body.slice(0, -100), resolve));
    return { instance, token, revision, status, finishUpload: () => request.end(body.slice(-100)) };
  }

  test('SIGKILL during an upload leaves the old backup intact', async () => {
    const { instance, token, revision, status } = await startPartialUpload();
    await instance.stop('SIGKILL');
    const { body } = await sendRequest(cluster.second, 'GET /backup', { token });
    expect(await status).toBeNull();
    expect(body).toMatchObject({ revision, snapshot: makeUpload('old').snapshot });
  });

  test('SIGTERM lets an upload finish and exits with code 0', async () => {
    const { instance, status, finishUpload } = await startPartialUpload();
    const exitCode = instance.stop('SIGTERM');
    setTimeout(finishUpload, 200);
    expect(await status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});

describe('failures', () => {
  test('an instance reports a database outage and recovers from it', async () => {
    const token = await signIn(cluster.backend, cluster.first);
    const readStatuses = async () => [
      (await sendRequest(cluster.first, 'GET /health')).status,
      (await sendRequest(cluster.first, 'GET /backup', { token })).status,
    ];

    await cluster.backend.database.startOutage();
    const outageStatuses = await readStatuses().finally(cluster.backend.database.endOutage);

    expect(outageStatuses).toEqual([503, 500]);
    expect(await readStatuses()).toEqual([200, 404]);
  });

  test('a mail that the SMTP server rejects gets 503', async () => {
    const response = await postSignIn(cluster.first, REJECTED_RECIPIENT);
    expect(response).toMatchObject({ status: 503, body: { error: 'mail_unavailable' } });
  });

  test('the log holds no code, token, address or snapshot, even after failures', async () => {
    const { database, inbox, startInstance } = cluster.backend;
    const instance = await startInstance();
    const email = createUniqueEmail();
    const token = await signIn(cluster.backend, instance, email);
    const code = inbox.readCode(email);
    await sendRequest(instance, 'PUT /backup', { token, body: makeUpload('private note') });
    await sendRequest(instance, `GET /unknown?email=${email}`);
    await postSignIn(instance, REJECTED_RECIPIENT);
    await database.runQuery('alter table accounts rename to renamed_accounts');
    await signIn(cluster.backend, instance, email);
    await database.runQuery('alter table renamed_accounts rename to accounts');
    await instance.stop();

    const log = instance.readOutput().replace(instance.url, '');
    expect(log.match(/request failed/g)).toHaveLength(2);
    for (const secret of [code, token, '@example.com', '127.0.0.1', 'private note']) {
      expect(log).not.toContain(secret);
    }
  });
});
