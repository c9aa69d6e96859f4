import { useState, type ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import {
  EXPORT_FAILURE_MESSAGE,
  useExportReport,
  useFirstEntryDate,
} from '@/hooks/data/use-exports';
import { useToday } from '@/hooks/use-today';
import {
  findRangeError,
  getPeriodRange,
  REPORT_PERIODS,
  type ReportPeriod,
} from '@/models/report/report-period';
import type { DateRange } from '@/models/time/local-date';
import {
  AppText,
  Button,
  ChipGroup,
  ListGroup,
  Screen,
  Section,
  SwitchRow,
} from '@/ui/components/base';
import { TaskStatus } from '@/ui/components/data/task-status';
import { DateField, FieldRow, FormCard } from '@/ui/components/form';

export default function ReportRoute(): ReactElement {
  const today = useToday();
  const firstEntryDate = useFirstEntryDate().data ?? today;
  const report = useExportReport();
  const [selection, setSelection] = useState<ReportPeriod | DateRange>(90);
  const [listsEveryDose, setListsEveryDose] = useState(true);
  const isCustomRange = typeof selection === 'object';
  const range = isCustomRange ? selection : getPeriodRange(selection, today, firstEntryDate);
  const rangeError = findRangeError(range);

  const footer = (
    <>
      <TaskStatus
        label="Creating the report"
        task={report}
        fallbackMessage={EXPORT_FAILURE_MESSAGE}
      />
      <Button
        label="Create PDF"
        icon="export"
        size="large"
        loading={report.isPending}
        disabled={rangeError !== null}
        onPress={() => report.mutate({ range, listsEveryDose })}
      />
    </>
  );
  return (
    <Screen title="Report" onBack={() => navigateBack('/settings/data')} footer={footer}>
      <AppText color="textMuted">
        A PDF to hand to a clinician: your protocol and its changes, doses, injection sites, weight
        and side effects.
      </AppText>
      <Section title="Period">
        <FormCard>
          <ChipGroup<ReportPeriod>
            label="Period"
            options={REPORT_PERIODS}
            value={isCustomRange ? null : selection}
            onChange={setSelection}
          />
          <FieldRow>
            <DateField
              label="From"
              value={range.from}
              maximumDate={today}
              onChange={(from) => setSelection({ ...range, from })}
            />
            <DateField
              label="To"
              value={range.to}
              maximumDate={today}
              error={rangeError}
              onChange={(to) => setSelection({ ...range, to })}
            />
          </FieldRow>
        </FormCard>
      </Section>
      <ListGroup>
        <SwitchRow
          title="List every dose"
          subtitle="Adds pages with each dose’s time, site and note"
          value={listsEveryDose}
          onChange={setListsEveryDose}
        />
      </ListGroup>
    </Screen>
  );
}
