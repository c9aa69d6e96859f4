import type { ReactElement } from 'react';

import { Banner, Button, EmptyState, ListGroup, ListRow, Section } from '@/ui/components/base';

import { TaskProgress } from './task-progress';

type RecoveryOptionsProps = {
  /** What the exported file lacks, or `null` before an export. */
  omissions: string[] | null;
  errorMessage: string | null;
  isExporting: boolean;
  isRestoring: boolean;
  restoreProgress: number | null;
  onRetry: () => void;
  onExport: () => void;
  onRestore: () => void;
};

export function RecoveryOptions({
  omissions,
  errorMessage,
  isExporting,
  isRestoring,
  restoreProgress,
  onRetry,
  onExport,
  onRestore,
}: RecoveryOptionsProps): ReactElement {
  const isBusy = isExporting || isRestoring;
  return (
    <>
      <EmptyState
        compact
        illustration="error"
        title="Some data couldn’t be read"
        message="Nothing has been changed or deleted."
      />
      <Button label="Try again" icon="retry" disabled={isBusy} onPress={onRetry} />
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <TaskProgress label="Restoring your data" progress={restoreProgress} />
      <Section title="If that doesn’t help">
        <ListGroup>
          <ListRow
            icon="export"
            title="Export what is readable"
            subtitle={isExporting ? 'Reading your data…' : 'Saves a file that you can restore'}
            disabled={isBusy}
            onPress={onExport}
          />
          <ListRow
            icon="import"
            title="Restore from a file"
            subtitle="That file, or an earlier export"
            disabled={isBusy}
            onPress={onRestore}
          />
        </ListGroup>
        {omissions?.length === 0 && (
          <Banner tone="success" message="Every stored record was readable and is in the file." />
        )}
        {omissions !== null && omissions.length > 0 && (
          <Banner tone="warning" title="What the file lacks" message={omissions.join('\n')} />
        )}
      </Section>
    </>
  );
}
