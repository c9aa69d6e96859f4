import { useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { NO_ROUTINE_NAME, type Routine } from '@/models/protocol/routine';
import type { CurrentSchedule } from '@/models/routines/current-schedules';
import {
  AppText,
  listContentStyle,
  ListGroup,
  ListGroupItem,
  ListRow,
  RadioRow,
  ListSectionHeader,
} from '@/ui/components/base';
import { Sheet } from '@/ui/components/overlay';

import { getScheduleRowProps } from './schedule-row-props';

type RoutineSchedulesProps = {
  /** In display order. */
  routines: readonly Routine[];
  schedules: readonly CurrentSchedule[];
  /** Scrolls with the list. */
  header: ReactElement;
  onMove: (schedule: CurrentSchedule, routine: Routine | null) => void;
};

type ScheduleRowProps = { schedule: CurrentSchedule; onPress: (schedule: CurrentSchedule) => void };

function isInRoutine({ row }: CurrentSchedule, routine: Routine | null): boolean {
  return row.routineId === (routine?.id ?? null);
}

function ScheduleRow({ schedule, onPress }: ScheduleRowProps): ReactElement {
  const rowProps = getScheduleRowProps(schedule);
  return (
    <ListRow
      {...rowProps}
      aria-label={`Move ${rowProps['aria-label']}`}
      showChevron={false}
      trailing={
        <AppText variant="label" weight="semibold" color="accent">
          Move
        </AppText>
      }
      onPress={() => onPress(schedule)}
    />
  );
}

/** A virtualised list of the schedules by routine. Pressing one opens a sheet that moves it. */
export function RoutineSchedules({
  routines,
  schedules,
  header,
  onMove,
}: RoutineSchedulesProps): ReactElement {
  const [selectedSchedule, setSelectedSchedule] = useState<CurrentSchedule | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const destinations = [...routines, null];
  const sections = destinations
    .map((routine) => ({
      key: routine?.id ?? NO_ROUTINE_NAME,
      title: routine?.name ?? NO_ROUTINE_NAME,
      data: schedules.filter((schedule) => isInRoutine(schedule, routine)),
    }))
    .filter(({ data }) => data.length > 0);

  function openSheet(schedule: CurrentSchedule): void {
    setSelectedSchedule(schedule);
    setIsSheetOpen(true);
  }

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={({ row }) => row.seriesId}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={header}
        renderSectionHeader={({ section }) => <ListSectionHeader title={section.title} />}
        renderItem={({ item, index, section }) => (
          <ListGroupItem index={index} count={section.data.length}>
            <ScheduleRow schedule={item} onPress={openSheet} />
          </ListGroupItem>
        )}
      />
      {selectedSchedule && (
        <Sheet
          isOpen={isSheetOpen}
          title={`Move ${selectedSchedule.compound.name}`}
          subtitle="Its dose, time and frequency stay the same."
          onClose={() => setIsSheetOpen(false)}
        >
          <ListGroup>
            {destinations.map((routine) => (
              <RadioRow
                key={routine?.id ?? NO_ROUTINE_NAME}
                title={routine?.name ?? NO_ROUTINE_NAME}
                selected={isInRoutine(selectedSchedule, routine)}
                onSelect={() => {
                  setIsSheetOpen(false);
                  onMove(selectedSchedule, routine);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
