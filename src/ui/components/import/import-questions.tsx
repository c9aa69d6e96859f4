import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '@/models/field-schemas';
import { isCompoundNameRequired } from '@/models/import/plan-import';
import type { ImportOptions, ImportQuestion } from '@/models/import/types';
import { ChipGroup, Section } from '@/ui/components/base';
import { Field, FormCard, TextField } from '@/ui/components/form';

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
          <Field key={question.id} label={question.label}>
            <ChipGroup
              label={question.label}
              options={question.options}
              value={answers[question.id] ?? question.value}
              onChange={(value) => onChange({ answers: { ...answers, [question.id]: value } })}
            />
          </Field>
        ))}
      </FormCard>
    </Section>
  );
}
