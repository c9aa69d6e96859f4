import type { ReactElement } from 'react';

import type { Routine } from '@/models/protocol/routine';
import type { CurrentSchedule } from '@/models/routines/current-schedules';
import type { RoutineFormValues } from '@/models/routines/routine-form';
import type { LocalDate } from '@/models/time/local-date';
import {
  AppText,
  CheckboxRow,
  ListGroup,
  Section,
  SwitchRow,
  toggleValue,
} from '@/ui/components/base';
import {
  bindField,
  DateField,
  FormCard,
  memoizeField,
  TextField,
  type FormFields,
} from '@/ui/components/form';
import { FrequencyFields } from '@/ui/components/schedules/frequency-fields';

import { getScheduleRowProps } from './schedule-row-props';

type RoutineFieldsProps = {
  fields: FormFields<RoutineFormValues>;
  schedules: readonly CurrentSchedule[];
  otherRoutines: readonly Routine[];
  today: LocalDate;
};

type ScheduleToggleProps = CurrentSchedule & { value: boolean; onChange: () => void };

const MemberRow = memoizeField(function MemberRow({
  compound,
  row,
  otherRoutine,
  ...toggleProps
}: ScheduleToggleProps & { otherRoutine: Routine | undefined }): ReactElement {
  const { subtitle, ...rowProps } = getScheduleRowProps({ compound, row });
  const note =
    otherRoutine && `${toggleProps.value ? 'Moves here from' : 'In'} ${otherRoutine.name}`;
  return (
    <CheckboxRow
      {...rowProps}
      {...toggleProps}
      subtitle={note ? `${subtitle}\n${note}` : subtitle}
    />
  );
});

const FollowerRow = memoizeField(function FollowerRow({
  compound,
  row,
  ...toggleProps
}: ScheduleToggleProps): ReactElement {
  return <SwitchRow {...getScheduleRowProps({ compound, row })} {...toggleProps} />;
});

export function RoutineFields({
  fields,
  schedules,
  otherRoutines,
  today,
}: RoutineFieldsProps): ReactElement {
  const { frequency, memberSeriesIds, followerSeriesIds } = fields.values;
  const members = schedules.filter(({ row }) => memberSeriesIds.includes(row.seriesId));

  function renderMemberCheckbox(schedule: CurrentSchedule): ReactElement {
    const { seriesId, routineId } = schedule.row;
    return (
      <MemberRow
        key={seriesId}
        {...schedule}
        otherRoutine={otherRoutines.find(({ id }) => id === routineId)}
        value={members.includes(schedule)}
        onChange={() =>
          fields.setValues({ memberSeriesIds: toggleValue(memberSeriesIds, seriesId) })
        }
      />
    );
  }

  function renderFollowerSwitch(schedule: CurrentSchedule): ReactElement {
    const { seriesId } = schedule.row;
    return (
      <FollowerRow
        key={seriesId}
        {...schedule}
        value={followerSeriesIds.includes(seriesId)}
        onChange={() =>
          fields.setValues({ followerSeriesIds: toggleValue(followerSeriesIds, seriesId) })
        }
      />
    );
  }

  return (
    <>
      <FormCard>
        <TextField label="Name" placeholder="For example, Morning" {...bindField(fields, 'name')} />
        <FrequencyFields fields={fields} />
        {frequency === 'everyNDays' && (
          <DateField label="Next due" minimumDate={today} {...bindField(fields, 'nextDate')} />
        )}
        <AppText variant="caption" color="textMuted">
          Applies to the schedules that follow the routine. You choose them below.
        </AppText>
      </FormCard>
      {schedules.length > 0 && (
        <Section title="Schedules" detail={`${members.length} chosen`}>
          <ListGroup>{schedules.map(renderMemberCheckbox)}</ListGroup>
        </Section>
      )}
      {members.length > 0 && (
        <Section
          title="Follow the routine’s frequency"
          description="A schedule that is switched on here takes the frequency above, from today. The others keep their own."
        >
          <ListGroup>{members.map(renderFollowerSwitch)}</ListGroup>
        </Section>
      )}
    </>
  );
}
