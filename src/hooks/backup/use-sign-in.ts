import { useMutation } from '@tanstack/react-query';

import { codeFormSchema, emailFormSchema } from '@/models/backup/sign-in-form';
import { getUserMessage } from '@/models/errors';
import type { BackupApi } from '@/services/backup/backup-api';

import { useAccount } from './use-account';
import { useSchemaForm, type SchemaForm } from '../forms/use-schema-form';
import { useToast } from '../use-toast';

type CodeEntry = {
  form: SchemaForm<{ code: string }>;
  isResending: boolean;
  resendCode: () => void;
};

export function useEmailForm(
  api: BackupApi,
  onCodeSent: (email: string) => void,
): SchemaForm<{ email: string }> {
  return useSchemaForm({
    initialValues: { email: '' },
    schema: emailFormSchema,
    onSubmit: async ({ email }) => {
      await api.requestCode(email);
      onCodeSent(email);
    },
  });
}

export function useCodeEntry(api: BackupApi, email: string): CodeEntry {
  const { startSession } = useAccount();
  const { showToast } = useToast();
  const form = useSchemaForm({
    initialValues: { code: '' },
    schema: codeFormSchema,
    onSubmit: async ({ code }) => startSession({ email, token: await api.verifyCode(email, code) }),
  });
  const resend = useMutation({
    mutationFn: () => api.requestCode(email),
    onSuccess: () => showToast({ message: 'New code sent' }),
    onError: (error) => showToast({ message: getUserMessage(error) }),
  });
  return { form, isResending: resend.isPending, resendCode: () => resend.mutate() };
}
