import type { UseQueryResult } from '@tanstack/react-query';

import { getLocaleDecimalSeparator } from '@/models/export/csv';
import { buildDoseCsv } from '@/models/export/dose-csv';
import { formatExportStatus } from '@/models/export/export-status';
import { buildHealthCsv } from '@/models/export/health-csv';
import { renderReport } from '@/models/report/render-report';
import type { DataSummary } from '@/models/snapshot/data-summary';
import type { DateRange, LocalDate } from '@/models/time/local-date';
import { runTask } from '@/services/run-task';
import { readDataSummary } from '@/storage/data/data-summary-repository';
import { readFirstEntryDate, readReportData } from '@/storage/data/report-repository';
import { readSnapshot } from '@/storage/data/snapshot-repository';

import { readClock } from '../clock';
import { QUERY_KEYS } from '../query-keys';
import { useDatabase } from '../store/use-database';
import { splitProgress, useFileTask, type FileTask } from './use-file-task';
import { useServices } from '../use-services';
import { useStoreQuery } from '../store/use-store-query';

export const EXPORT_FAILURE_MESSAGE =
  'The file couldn’t be created or shared. Check that the phone has free space, then try again.';

type CsvSubject = 'doses' | 'health';
type ReportRequest = { range: DateRange; listsEveryDose: boolean };

/** Returns the text that says when all data last left the phone. CSV and PDF files do not count. */
export function useExportStatus(): string | undefined {
  return useStoreQuery(QUERY_KEYS.exportStatus, ({ deviceState, settings }, { today }) =>
    formatExportStatus(
      { lastExportAt: deviceState.lastExportAt, lastBackupAt: settings.lastBackupAt },
      today,
    ),
  ).data;
}

export function useDataSummary(): UseQueryResult<DataSummary> {
  return useStoreQuery(QUERY_KEYS.dataSummary, readDataSummary);
}

export function useFirstEntryDate(): UseQueryResult<LocalDate> {
  return useStoreQuery(QUERY_KEYS.firstEntryDate, (reader, { today }) =>
    readFirstEntryDate(reader, today),
  );
}

export function useExportCsv(): FileTask<void, CsvSubject> {
  const database = useDatabase();
  const { files } = useServices();
  return useFileTask(async (onProgress, subject: CsvSubject) => {
    const { now, today } = readClock();
    const [onReadProgress, onBuildProgress] = splitProgress(onProgress);
    const snapshot = await database.read((reader) => readSnapshot(reader, now, onReadProgress));
    const decimalSeparator = getLocaleDecimalSeparator();
    const task =
      subject === 'doses'
        ? buildDoseCsv(snapshot, decimalSeparator)
        : buildHealthCsv(snapshot.healthEntries, snapshot.settings.units, decimalSeparator);
    await files.shareTextFile({
      fileName: `ebbline-${subject}-${today}.csv`,
      mimeType: 'text/csv',
      text: await runTask(task, { onProgress: onBuildProgress }),
    });
  });
}

export function useExportReport(): FileTask<void, ReportRequest> {
  const database = useDatabase();
  const { files } = useServices();
  return useFileTask(async (onProgress, { range, listsEveryDose }: ReportRequest) => {
    const { today } = readClock();
    const [onReadProgress, onRenderProgress] = splitProgress(onProgress);
    const data = await database.read((reader) =>
      readReportData(reader, range, today, onReadProgress),
    );
    await files.sharePdf({
      fileName: `ebbline-report-${range.from}-to-${range.to}.pdf`,
      html: await runTask(renderReport(data, { listsEveryDose }), { onProgress: onRenderProgress }),
    });
  });
}
