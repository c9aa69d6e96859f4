import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ADD_COMPOUND_ACTION } from '@/hooks/compounds/compound-routes';
import { useDialog } from '@/hooks/use-dialog';
import { useServices } from '@/hooks/use-services';
import { useRestoreFromFile } from '@/hooks/data/use-snapshot-file';
import { EmptyState } from '@/ui/components/base';
import { TaskStatus } from '@/ui/components/data/task-status';

const SOURCE_CHOICES = [
  { value: 'file', label: 'Restore from a file', variant: 'secondary' },
  { value: 'account', label: 'Restore from your account', variant: 'secondary' },
  { value: 'csv', label: 'Import doses', variant: 'secondary' },
] as const;

/** Today without any compound. It also offers each way to bring earlier data in. */
export function EmptyToday(): ReactElement {
  const { requestChoice } = useDialog();
  const { backupApi } = useServices();
  const restore = useRestoreFromFile();

  async function chooseDataSource(): Promise<void> {
    const source = await requestChoice({
      title: 'Bring your data in',
      message: 'Restore an Ebbline backup, or import doses from a spreadsheet or another app.',
      choices: SOURCE_CHOICES.filter(({ value }) => value !== 'account' || backupApi !== null),
    });
    if (source === 'file') restore.mutate();
    if (source === 'account') router.push('/account');
    if (source === 'csv') router.push('/settings/data/import');
  }

  return (
    <>
      <TaskStatus label="Restoring" task={restore} />
      <EmptyState
        illustration="emptyToday"
        title="Nothing here yet"
        message="Add what you take, and it shows up here on the days it’s due."
        action={ADD_COMPOUND_ACTION}
        secondaryAction={{
          label: 'Restore or import',
          loading: restore.isPending,
          onPress: chooseDataSource,
        }}
      />
    </>
  );
}
