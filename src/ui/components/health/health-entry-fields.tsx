import type { ReactElement } from 'react';

import { RATING_LABELS } from '@/models/health/format-health';
import {
  isRatedKind,
  isTextKind,
  type HealthKind,
  type TextKind,
} from '@/models/health/health-entry';
import type { HealthFormValues } from '@/models/health/health-form';
import { getHealthUnit } from '@/models/health/health-units';
import type { UnitSystem } from '@/models/settings/settings';
import { Chip, ChipRow } from '@/ui/components/base';
import {
  bindField,
  FieldRow,
  NumberField,
  TextField,
  type FormFields,
  type FormSubmission,
} from '@/ui/components/form';

import { RatingField } from './rating-field';

export type HealthEntryFieldsProps = {
  kind: HealthKind;
  units: UnitSystem;
  form: FormFields<HealthFormValues> & FormSubmission;
  recentTexts: readonly string[];
};

const VALUE_LABELS: Record<HealthKind, string> = {
  weight: 'Weight',
  water: 'Amount',
  sleep: 'Hours slept',
  mood: 'Mood',
  workout: 'Minutes',
  sideEffect: 'Severity',
  nutrition: 'Calories',
};

const TEXT_LABELS: Record<TextKind, string> = {
  workout: 'Type of workout',
  sideEffect: 'What did you notice?',
};

export function HealthEntryFields({
  kind,
  units,
  form,
  recentTexts,
}: HealthEntryFieldsProps): ReactElement {
  return (
    <>
      {isTextKind(kind) && <TextField label={TEXT_LABELS[kind]} {...bindField(form, 'text')} />}
      {recentTexts.length > 0 && (
        <ChipRow label="Recent">
          {recentTexts.map((text) => (
            <Chip
              key={text}
              label={text}
              selected={text === form.values.text}
              onPress={() => form.setValues({ text })}
            />
          ))}
        </ChipRow>
      )}
      {isRatedKind(kind) ? (
        <RatingField
          label={VALUE_LABELS[kind]}
          stepLabels={RATING_LABELS[kind]}
          {...bindField(form, 'rating')}
        />
      ) : (
        <FieldRow>
          <NumberField
            isProminent
            label={VALUE_LABELS[kind]}
            unit={getHealthUnit(kind, units).label}
            hint={kind === 'sleep' ? 'For 7 hours 30 minutes, enter 7.5.' : undefined}
            onSubmitEditing={form.submitForm}
            {...bindField(form, 'amount')}
          />
          {kind === 'nutrition' && (
            <NumberField
              isProminent
              label="Protein"
              unit={getHealthUnit('protein', units).label}
              onSubmitEditing={form.submitForm}
              {...bindField(form, 'protein')}
            />
          )}
        </FieldRow>
      )}
    </>
  );
}
