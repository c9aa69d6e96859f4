import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, EmptyState, Section } from '@/ui/components/base';
import {
  bindField,
  FormCard,
  TextField,
  type FormFields,
  type FormSubmission,
} from '@/ui/components/form';

type StepForm<Values> = FormFields<Values> & FormSubmission;

export function EmailStep({ form }: { form: StepForm<{ email: string }> }): ReactElement {
  return (
    <>
      <EmptyState
        compact
        illustration="backup"
        title="Back up your history"
        message="Sign in to get everything back on a new phone. There’s no password, just a code by email."
      />
      <FormCard>
        <TextField
          label="Email address"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
          {...bindField(form, 'email')}
          error={form.getError('email') ?? form.submitError ?? undefined}
        />
        <Button label="Send code" loading={form.isSubmitting} onPress={form.submitForm} />
      </FormCard>
      <AppText variant="caption" color="textMuted" align="center">
        Ebbline works fully without an account. The server keeps your email address, and a copy of
        your data once you choose to back up.
      </AppText>
    </>
  );
}

type CodeStepProps = {
  email: string;
  form: StepForm<{ code: string }>;
  isResending: boolean;
  onResend: () => void;
  onChangeEmail: () => void;
};

export function CodeStep({
  email,
  form,
  isResending,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  return (
    <Section title="Check your email" description={`We sent a code to ${email}.`}>
      <FormCard>
        <TextField
          isProminent
          autoFocus
          label="8-digit code"
          hint="It works for 10 minutes."
          keyboardType="number-pad"
          autoComplete="one-time-code"
          onSubmitEditing={form.submitForm}
          {...bindField(form, 'code')}
          error={form.getError('code') ?? form.submitError ?? undefined}
        />
        <Button label="Sign in" loading={form.isSubmitting} onPress={form.submitForm} />
      </FormCard>
      <View>
        <Button label="Send a new code" variant="quiet" loading={isResending} onPress={onResend} />
        <Button label="Use another address" variant="quiet" onPress={onChangeEmail} />
      </View>
    </Section>
  );
}
