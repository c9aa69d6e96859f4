import type { ReactElement } from 'react';

import type { NewCompoundValues } from '@/models/compounds/new-compound-form';
import { getScheduleValues, type ScheduleFormValues } from '@/models/compounds/schedule-form';
import type { Routine } from '@/models/protocol/routine';
import type { LocalDate } from '@/models/time/local-date';
import { Deferred, ListGroup, ListRow, Section } from '@/ui/components/base';
import { FormCard, selectFields, type FormFields } from '@/ui/components/form';

import { ScheduleDoseFields, SchedulePeriodFields } from './schedule-fields';

type ScheduleListSectionProps = {
  fields: FormFields<NewCompoundValues>;
  routines: readonly Routine[];
  today: LocalDate;
};

/** The schedules of a new compound. */
export function ScheduleListSection({
  fields,
  routines,
  today,
}: ScheduleListSectionProps): ReactElement {
  const { schedules, doseUnit } = fields.values;

  function spliceSchedule(index: number, ...replacements: ScheduleFormValues[]): void {
    fields.setValues({
      schedules: [...schedules.slice(0, index), ...replacements, ...schedules.slice(index + 1)],
    });
  }

  return (
    <>
      {schedules.map((schedule, index) => {
        const name = `Schedule ${index + 1}`;
        const scheduleFields = selectFields(fields, `schedules.${index}`, schedule, (values) =>
          spliceSchedule(index, values),
        );
        return (
          <Section
            key={index}
            title={schedules.length > 1 ? name : 'Schedule'}
            action={{
              label: 'Remove',
              'aria-label': `Remove ${name}`,
              onPress: () => spliceSchedule(index),
            }}
          >
            <FormCard label={name}>
              <ScheduleDoseFields fields={scheduleFields} doseUnit={doseUnit} routines={routines} />
              <Deferred>
                <SchedulePeriodFields fields={scheduleFields} />
              </Deferred>
            </FormCard>
          </Section>
        );
      })}
      <ListGroup>
        <ListRow
          icon="add"
          title="Add schedule"
          subtitle={
            schedules.length > 0
              ? 'For another time of day or another dose'
              : 'Without one, you log it as needed'
          }
          showChevron={false}
          onPress={() => spliceSchedule(schedules.length, getScheduleValues(today))}
        />
      </ListGroup>
    </>
  );
}
