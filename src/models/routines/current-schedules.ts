import { sortCompounds } from '../compounds/compound-groups';
import { buildTimelines } from '../compounds/schedule-timeline';
import type { Compound } from '../protocol/compound';
import type { Protocol } from '../protocol/protocol';
import type { Schedule } from '../protocol/schedule';
import type { LocalDate } from '../time/local-date';

/** A series, represented by its row in effect today or else its next one. */
export type CurrentSchedule = { compound: Compound; row: Schedule };

/** Lists the unended series of unarchived compounds, by compound name and time of day. */
export function listCurrentSchedules(protocol: Protocol, today: LocalDate): CurrentSchedule[] {
  return sortCompounds(protocol.compounds)
    .filter(({ archivedAt }) => archivedAt === null)
    .flatMap((compound) =>
      buildTimelines(protocol, compound.id, today)
        .filter(({ hasEnded }) => !hasEnded)
        .map(({ row }) => ({ compound, row })),
    );
}
