import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export const REJECTED_RECIPIENT = 'rejected@example.com';

/** Starts an SMTP server on a free loopback port, which keeps each recipient's latest message. */
export async function startSmtpInbox() {
  const latestMessages = new Map<string, string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === REJECTED_RECIPIENT ? new Error(`Unknown mailbox ${address}`) : null),
    onData: async (stream, { envelope }, callback) => {
      const message = await text(stream);
      for (const { address } of envelope.rcptTo) latestMessages.set(address, message);
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    readCode(email: string) {
      const code = latestMessages.get(email)?.match(/code is (\d+)/)?.[1];
      if (!code) throw new Error(`The inbox has no code for ${email}.`);
      return code;
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
