import type { AgendaDose } from '../doses/agenda';
import type { Compound } from '../protocol/compound';
import type { Schedule } from '../protocol/schedule';
import type { Settings } from '../settings/settings';
import type { TodayView } from './today-view';

export type TrimmedTodayView = TodayView & {
  /** The doses removed from `groups` and `earlierDoses`. */
  hiddenDoses: AgendaDose[];
};

/** Removes hidden routines and compounds from the lists. The progress still counts every dose. */
export function trimTodayView(
  view: TodayView,
  { todayHiddenRoutineIds, todayHiddenCompoundIds }: Settings,
): TrimmedTodayView {
  function isListed({ compound, schedule }: { compound: Compound; schedule?: Schedule }): boolean {
    const isRoutineHidden = todayHiddenRoutineIds.some((id) => id === schedule?.routineId);
    return !isRoutineHidden && !todayHiddenCompoundIds.includes(compound.id);
  }

  const dueDoses = [...view.groups.flatMap((group) => group.doses), ...view.earlierDoses];
  return {
    ...view,
    groups: view.groups
      .map((group) => ({ ...group, doses: group.doses.filter(isListed) }))
      .filter((group) => group.doses.length > 0),
    earlierDoses: view.earlierDoses.filter(isListed),
    otherLogs: view.otherLogs.filter(isListed),
    notDueCompounds: view.notDueCompounds.filter(({ compound, nextDose }) =>
      isListed({ compound, schedule: nextDose?.schedule }),
    ),
    hiddenDoses: dueDoses.filter((dose) => !isListed(dose)),
  };
}
