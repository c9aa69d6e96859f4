import { getClientNetwork } from '../../server/src/auth/client-network';
import { createUniqueEmail } from './support/backend';
import { setUpCluster } from './support/cluster';
import { postSignIn, sendRequest, signIn } from './support/requests';

const cluster = setUpCluster({ TRUST_PROXY: 'loopback' });

function selectInstance(requestIndex: number) {
  return requestIndex % 2 === 0 ? cluster.first : cluster.second;
}

async function requestCode(email = createUniqueEmail()) {
  await postSignIn(cluster.first, email);
  return { email, code: cluster.backend.inbox.readCode(email) };
}

function sendInvalidCodes({ email, code }: { email: string; code: string }, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, (_, index) => {
      const invalidCode = String((Number(code) + index + 1) % 1e8).padStart(8, '0');
      return postSignIn(selectInstance(index), email, invalidCode);
    }),
  );
}

describe('codes', () => {
  test('an 8-digit code from one instance yields a 256-bit token on the other', async () => {
    const { email, code } = await requestCode();
    const { body } = await postSignIn(cluster.second, email, code);
    expect(code).toMatch(/^\d{8}$/);
    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  });

  test('known and new addresses get the same response', async () => {
    const knownEmail = createUniqueEmail();
    await signIn(cluster.backend, cluster.first, knownEmail);
    for (const email of [knownEmail, createUniqueEmail()]) {
      const { status, body } = await postSignIn(cluster.first, email);
      expect({ status, body }).toEqual({ status: 202, body: {} });
    }
  });

  test('an address is trimmed and lower-cased', async () => {
    const { email, code } = await requestCode();
    expect((await postSignIn(cluster.second, ` ${email.toUpperCase()} `, code)).status).toBe(200);
  });

  test.each(['', 'name', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'the address %j is rejected',
    async (email) => {
      const response = await postSignIn(cluster.first, email);
      expect(response).toMatchObject({ status: 400, body: { error: 'invalid_request' } });
    },
  );

  test('a wrong code is rejected', async () => {
    const [response] = await sendInvalidCodes(await requestCode(), 1);
    expect(response).toMatchObject({ status: 401, body: { error: 'invalid_code' } });
  });

  test('the code of another address is rejected', async () => {
    const [own, other] = [await requestCode(), await requestCode()];
    expect((await postSignIn(cluster.first, own.email, other.code)).status).toBe(401);
  });

  test('a code works once, even when both instances receive it concurrently', async () => {
    const { email, code } = await requestCode();
    const responses = await Promise.all([
      postSignIn(cluster.first, email, code),
      postSignIn(cluster.second, email, code),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('a new code invalidates the previous one', async () => {
    const { email, code } = await requestCode();
    await requestCode(email);
    expect((await postSignIn(cluster.second, email, code)).status).toBe(401);
  });

  test.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes, the code gets status %i', async (ageMinutes, expectedStatus) => {
    const { email, code } = await requestCode();
    await cluster.backend.database.runQuery(
      `update sign_in_codes set expires_at = expires_at - interval '${ageMinutes} minutes'`,
    );
    expect((await postSignIn(cluster.second, email, code)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i failed attempts, the code gets status %i', async (attemptCount, expectedStatus) => {
    const { email, code } = await requestCode();
    await sendInvalidCodes({ email, code }, attemptCount);
    expect((await postSignIn(cluster.first, email, code)).status).toBe(expectedStatus);
  });

  test('50 parallel invalid codes consume exactly 5 attempts', async () => {
    const { runQuery } = cluster.backend.database;
    await runQuery('delete from sign_in_codes');
    await sendInvalidCodes(await requestCode(), 50);
    expect(await runQuery('select failure_count from sign_in_codes')).toEqual([
      { failure_count: 5 },
    ]);
  });

  test('codes and tokens are not stored in plain text', async () => {
    const token = await signIn(cluster.backend, cluster.first);
    const { code } = await requestCode();
    const rows = await cluster.backend.database.runQuery('select * from sessions, sign_in_codes');
    expect(JSON.stringify(rows)).not.toContain(token);
    expect(JSON.stringify(rows)).not.toContain(code);
  });
});

describe('rate limits', () => {
  test('an address gets 5 mails an hour', async () => {
    const email = createUniqueEmail();
    const responses = await Promise.all(
      Array.from({ length: 7 }, (_, index) => postSignIn(selectInstance(index), email)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      202, 202, 202, 202, 202, 429, 429,
    ]);

    await cluster.backend.database.runQuery(
      "update rate_limit_events set expires_at = expires_at - interval '1 hour'",
    );
    expect((await postSignIn(cluster.first, email)).status).toBe(202);
  });

  test('20 failures across resends block even the right code', async () => {
    const email = createUniqueEmail();
    for (let index = 0; index < 4; index++) await sendInvalidCodes(await requestCode(email), 5);
    const { code } = await requestCode(email);
    const response = await postSignIn(cluster.second, email, code);
    expect(response).toMatchObject({ status: 429, body: { error: 'rate_limited' } });
  });

  test('a client address gets 300 requests an hour', async () => {
    const sendFrom = (clientAddress: string, index = 0) =>
      sendRequest(selectInstance(index), 'POST /auth/sign-in', {
        body: { email: createUniqueEmail(), code: '00000000' },
        headers: { 'X-Forwarded-For': clientAddress },
      });
    for (let index = 0; index < 300; index++) {
      expect((await sendFrom('203.0.113.1', index)).status).toBe(401);
    }
    expect((await sendFrom('203.0.113.1')).status).toBe(429);
    expect((await sendFrom('203.0.113.2')).status).toBe(401);
  });

  test.each([
    ['2001:db8::1', '2001:db8::ffff:2', true],
    ['2001:db8::1', '2001:db8:0:1::1', false],
    ['::ffff:203.0.113.1', '203.0.113.1', true],
    ['::ffff:203.0.113.1', '::ffff:203.0.113.2', false],
  ])('%s and %s count as one client: %s', (firstAddress, secondAddress, expected) => {
    expect(getClientNetwork(firstAddress) === getClientNetwork(secondAddress)).toBe(expected);
  });
});
