import { useState, type ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '@/models/field-schemas';
import { isCompoundNameRequired } from '@/models/import/plan-import';
import type { ImportOptions, ImportQuestion } from '@/models/import/types';
import { ChipGroup, Section } from '@/ui/components/base';
import { Field, FormCard, TextField } from '@/ui/components/form';

type QuestionFieldProps = {
  question: ImportQuestion;
  value: string | null;
  onChange: (value: string) => void;
};

function QuestionField({ question, value, onChange }: QuestionFieldProps): ReactElement {
  const { label, hint, error, options } = question;
  const [blurredValue, setBlurredValue] = useState<string | null>(null);
  if (options === null) {
    return (
      <TextField
        label={label}
        hint={hint}
        error={blurredValue === value ? error : null}
        onBlur={() => setBlurredValue(value)}
        autoCapitalize="none"
        autoCorrect={false}
        value={value ?? ''}
        onChange={onChange}
      />
    );
  }
  return (
    <Field label={label} hint={hint}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

type ImportQuestionsProps = {
  questions: readonly ImportQuestion[];
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
};

export function ImportQuestions({
  questions,
  options,
  onChange,
}: ImportQuestionsProps): ReactElement | null {
  const { answers, compoundName } = options;
  const asksForName = isCompoundNameRequired(options);
  if (questions.length === 0 && !asksForName) return null;
  return (
    <Section title="Questions" description="Your answer applies to every row like it.">
      <FormCard>
        {asksForName && (
          <TextField
            label="Which compound is this a log of?"
            hint="If a column names it, assign that under Columns."
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            value={compoundName}
            onChange={(name) => onChange({ compoundName: name })}
          />
        )}
        {questions.map((question) => (
          <QuestionField
            key={question.id}
            question={question}
            value={answers[question.id] ?? question.value}
            onChange={(value) => onChange({ answers: { ...answers, [question.id]: value } })}
          />
        ))}
      </FormCard>
    </Section>
  );
}
