import type { Page } from '@playwright/test';

import { startBackend, type Backend } from '../../server/support/backend';
import type { ServerProcess } from '../../server/support/server-process';
import { pressButton } from './dose-sheet';
import { expect, test } from './fixtures';
import { openApp } from './open-app';

export const EMAIL = 'user@example.com';

type BackupServer = Backend & ServerProcess;

/** Adds `server`: the real server on its own database, sending mail to a loopback SMTP inbox. */
export const testWithServer = test.extend<{ server: BackupServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, use) => {
    const backend = await startBackend();
    try {
      await use({ ...backend, ...(await backend.startInstance()) });
    } finally {
      await backend.close();
    }
  },
});

export async function requestCode(page: Page) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(EMAIL);
  await pressButton(page, 'Send code');
  await expect(page.getByText('We sent a code to')).toBeVisible();
}

export function fillCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: '8-digit code' }).fill(code);
}

/** Opens the Account screen of a phone that holds `snapshot`, and signs in. */
export async function openSignedIn(page: Page, server: BackupServer, snapshot: unknown) {
  await openApp(page, { route: `/account?api=${server.url}`, snapshot });
  await requestCode(page);
  await fillCode(page, server.inbox.readCode(EMAIL));
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Not backing up yet')).toBeVisible();
}
