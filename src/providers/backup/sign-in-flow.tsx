import { useState, type ReactElement } from 'react';

import { useCodeEntry, useEmailForm } from '@/hooks/backup/use-sign-in';
import type { BackupApi } from '@/services/backup/backup-api';
import { CodeStep, EmailStep } from '@/ui/components/account/sign-in-steps';

type CodeEntryProps = { api: BackupApi; email: string; onChangeEmail: () => void };

function CodeEntry({ api, email, onChangeEmail }: CodeEntryProps): ReactElement {
  const { form, isResending, resendCode } = useCodeEntry(api, email);
  return (
    <CodeStep
      email={email}
      form={form}
      isResending={isResending}
      onResend={resendCode}
      onChangeEmail={onChangeEmail}
    />
  );
}

/** Asks for an email address, and then for the code that was sent to it. */
export function SignInFlow({ api }: { api: BackupApi }): ReactElement {
  const [recipient, setRecipient] = useState<string | null>(null);
  const emailForm = useEmailForm(api, setRecipient);
  if (recipient === null) return <EmailStep form={emailForm} />;
  return <CodeEntry api={api} email={recipient} onChangeEmail={() => setRecipient(null)} />;
}
