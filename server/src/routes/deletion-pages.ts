const STYLES = `
  :root { color-scheme: light dark; --page: #faf7f2; --surface: #fff; --text: #14282b;
    --accent: #0b6468; --danger: #b3261e; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0e1a1c; --surface: #18282b; --text: #edf3f1; --accent: #6fd3c9;
      --danger: #ffb4ab; }
  }
  body { margin: 0; padding: 20px; background: var(--page); color: var(--text);
    font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  main { max-width: 26rem; margin: 8vh auto; padding: 24px; border-radius: 20px;
    background: var(--surface); }
  h1 { margin-top: 0; font-size: 1.5rem; line-height: 1.25; }
  a { display: inline-block; margin-top: 8px; padding: 10px 0; color: var(--accent); }
  label, button { font-weight: 600; }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; padding: 0 16px;
    font-family: inherit; font-size: inherit; }
  input { margin: 4px 0 16px; border: 1px solid; border-radius: 12px; background: none; }
  button { border: 0; border-radius: 24px; background: var(--accent); color: var(--surface); }
  button.danger { background: var(--danger); }
  [role='alert'] { color: var(--danger); font-weight: 600; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderPage(title: string, contentHtml: string, errorMessage?: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title}</title>
      <style>${STYLES}</style>
      <main>
        <h1>${title}</h1>
        ${errorMessage ? `<p role="alert">${escapeHtml(errorMessage)}</p>` : ''}
        ${contentHtml}
      </main>
    </html>`;
}

export function renderEmailPage(errorMessage?: string): string {
  return renderPage(
    'Delete your Ebbline account',
    `<p>This removes your email address and your backup from the server. What is on your phone
      stays there. We’ll first send you a code to check that it’s you.</p>
    <form method="post">
      <label for="email">Email address</label>
      <input id="email" name="email" type="email" autocomplete="email" required>
      <button>Send code</button>
    </form>`,
    errorMessage,
  );
}

export function renderCodePage(email: string, errorMessage?: string): string {
  return renderPage(
    'Enter your code',
    `<p>We sent a code to <strong>${escapeHtml(email)}</strong>. Deleting can’t be undone.</p>
    <form method="post">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label for="code">8-digit code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
      <button class="danger">Delete account and backup</button>
    </form>
    <a href="delete">Start again</a>`,
    errorMessage,
  );
}

export function renderDeletedPage(): string {
  return renderPage(
    'Account deleted',
    '<p>The server now holds no account and no backup for that address.</p>',
  );
}
