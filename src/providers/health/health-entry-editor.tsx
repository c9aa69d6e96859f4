import type { ReactElement } from 'react';

import { useDiscardGuard } from '@/hooks/forms/use-discard-guard';
import { useGuardedClose } from '@/hooks/forms/use-guarded-close';
import {
  useAddHealthEntry,
  useDeleteHealthEntry,
  useEditHealthEntry,
} from '@/hooks/health/use-health-actions';
import { useRecentHealthTexts } from '@/hooks/health/use-health-queries';
import { useSchemaForm } from '@/hooks/forms/use-schema-form';
import { useSingleCommit } from '@/hooks/store/use-single-commit';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import type { HealthEntry, HealthKind } from '@/models/health/health-entry';
import {
  createHealthFormSchema,
  createHealthFormValues,
  type HealthDetails,
} from '@/models/health/health-form';
import { formatLongDay } from '@/models/time/format-date';
import type { LocalDate } from '@/models/time/local-date';
import { HealthEntrySheet } from '@/ui/components/health/health-entry-sheet';

type HealthEntryEditorProps = {
  date: LocalDate;
  kind: HealthKind;
  /** The entry to edit, or `null` to add one. */
  entry: HealthEntry | null;
  isOpen: boolean;
  onClose: () => void;
};

/** Holds the draft of one entry. Give it a new `key` for each opening. */
export function HealthEntryEditor({
  date,
  kind,
  entry,
  isOpen,
  onClose,
}: HealthEntryEditorProps): ReactElement {
  const today = useToday();
  const { units } = useSettings();
  const requestClose = useGuardedClose();
  const recentTexts = useRecentHealthTexts(kind);
  const addMutation = useAddHealthEntry('caller');
  const editMutation = useEditHealthEntry();
  const deleteMutation = useDeleteHealthEntry();
  const { runOnce, errorMessage } = useSingleCommit({ isOpen, onClose });
  const subject = { kind, entry, units };
  const form = useSchemaForm({
    initialValues: createHealthFormValues(subject),
    schema: (values) => createHealthFormSchema(subject, values),
    onSubmit: saveEntry,
  });
  // A tapped reminder can navigate away from the screen that holds this draft.
  useDiscardGuard(isOpen && form.hasChanges);

  function saveEntry(details: HealthDetails): Promise<void> {
    return runOnce(() =>
      entry
        ? editMutation.mutateAsync({ ...entry, ...details })
        : addMutation.mutateAsync({ date, kind, ...details }),
    );
  }

  return (
    <HealthEntrySheet
      isOpen={isOpen}
      subtitle={formatLongDay(date, today)}
      kind={kind}
      units={units}
      form={form}
      recentTexts={recentTexts}
      errorMessage={errorMessage}
      onDelete={entry ? () => runOnce(() => deleteMutation.mutateAsync(entry)) : undefined}
      onClose={() => requestClose(form.hasChanges, onClose)}
    />
  );
}
