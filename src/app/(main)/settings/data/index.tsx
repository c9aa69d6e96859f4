import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useDeleteAllData } from '@/hooks/data/use-delete-all-data';
import {
  EXPORT_FAILURE_MESSAGE,
  useDataSummary,
  useExportCsv,
  useExportStatus,
} from '@/hooks/data/use-exports';
import { useExportSnapshot, useRestoreFromFile } from '@/hooks/data/use-snapshot-file';
import { UndoReplacementBanner } from '@/providers/data/undo-replacement-banner';
import { ListGroup, ListRow, Screen, Section } from '@/ui/components/base';
import { DataSummaryCard } from '@/ui/components/data/data-summary-card';
import { hasTaskStatus, TaskStatus } from '@/ui/components/data/task-status';

export default function DataRoute(): ReactElement {
  const summary = useDataSummary().data;
  const exportStatus = useExportStatus();
  const snapshotExport = useExportSnapshot();
  const csvExport = useExportCsv();
  const restore = useRestoreFromFile();
  const deletion = useDeleteAllData();
  const tasks = [snapshotExport, csvExport, restore];
  const isBusy = deletion.isPending || tasks.some(({ isPending }) => isPending);

  const footer = tasks.some(hasTaskStatus) && (
    <>
      <TaskStatus
        label="Exporting"
        task={snapshotExport}
        fallbackMessage={EXPORT_FAILURE_MESSAGE}
      />
      <TaskStatus label="Exporting" task={csvExport} fallbackMessage={EXPORT_FAILURE_MESSAGE} />
      <TaskStatus label="Restoring" task={restore} />
    </>
  );
  return (
    <Screen title="Your data" onBack={() => navigateBack('/settings')} footer={footer}>
      <DataSummaryCard summary={summary} exportStatus={exportStatus} />
      <UndoReplacementBanner />
      <Section title="Export" description="Files go only where you send them.">
        <ListGroup>
          <ListRow
            icon="export"
            title="Export everything"
            subtitle="A JSON file that Ebbline can restore"
            showChevron={false}
            disabled={isBusy}
            onPress={() => snapshotExport.mutate()}
          />
          <ListRow
            icon="spreadsheet"
            title="Export doses"
            subtitle="A CSV file for spreadsheets"
            showChevron={false}
            disabled={isBusy}
            onPress={() => csvExport.mutate('doses')}
          />
          <ListRow
            icon="health"
            title="Export health entries"
            subtitle="A CSV file for spreadsheets"
            showChevron={false}
            disabled={isBusy}
            onPress={() => csvExport.mutate('health')}
          />
          <ListRow
            icon="note"
            title="Report for a clinician"
            subtitle="A PDF of a period that you choose"
            disabled={isBusy}
            onPress={() => router.push('/settings/data/report')}
          />
        </ListGroup>
      </Section>
      <Section title="Bring data in">
        <ListGroup>
          <ListRow
            icon="import"
            title="Import doses"
            subtitle="From a spreadsheet or another app"
            disabled={isBusy}
            onPress={() => router.push('/settings/data/import')}
          />
          <ListRow
            icon="file"
            title="Restore from a file"
            subtitle="Replaces the data on this phone"
            showChevron={false}
            disabled={isBusy}
            onPress={() => restore.mutate()}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          destructive
          icon="delete"
          title="Delete all data"
          showChevron={false}
          disabled={isBusy}
          onPress={() => deletion.requestDeletion(() => snapshotExport.mutate())}
        />
      </ListGroup>
    </Screen>
  );
}
