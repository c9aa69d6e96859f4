import { buildAgendas } from '@/models/doses/agenda';
import { getCyclePosition } from '@/models/protocol/cycle';
import { listDueDoses } from '@/models/protocol/due-doses';
import { addSchedule, setScheduleEnd } from '@/models/protocol/schedule-changes';
import { getSeries } from '@/models/protocol/series';

import { makeContext, makeDoseLog, makeProtocol, makeSchedule } from '../../../support/builders';
import {
  applyChange,
  listDueDates,
  listStepDoses,
  makeSteppedProtocol,
  SERIES_ID,
} from '../../../support/schedule-changes';

const TODAY = '2027-01-07';

function makeProtocolWith(overrides: Parameters<typeof makeSchedule>[0]) {
  return makeProtocol({ schedules: [makeSchedule(overrides)] });
}

describe('addSchedule', () => {
  it('makes no day due before the schedule was entered', () => {
    const protocol = addSchedule(
      makeProtocol({ schedules: [] }),
      'compound-a',
      makeSchedule(),
      makeContext(),
    );
    expect(listDueDates(protocol, '2027-01-01', TODAY)).toEqual([TODAY]);
  });
});

describe('changeSchedule', () => {
  it('has only the old dose before the change date and only the new dose on it', () => {
    const protocol = applyChange(
      makeProtocolWith({ doseAmount: 40, startDate: '2027-08-01' }),
      '2027-08-04',
      { doseAmount: 30 },
    );
    const doses = listDueDoses(protocol, { from: '2027-08-03', to: '2027-08-04' });
    expect(doses.map((dose) => dose.schedule.doseAmount)).toEqual([40, 30]);
  });

  it('keeps a logged dose done when its time moves that day', () => {
    const protocol = applyChange(makeProtocol(), TODAY, { timeOfDay: '07:40' });
    const logs = [makeDoseLog({ scheduleId: SERIES_ID, takenAt: `${TODAY}T08:00` })];
    const [agenda] = buildAgendas(protocol, { logs, skips: [] }, { from: TODAY, to: TODAY }, TODAY);
    expect(agenda?.doses.map((dose) => dose.status)).toEqual(['logged']);
  });

  it('rejects a date in the past', () => {
    expect(() => applyChange(makeProtocol(), '2027-01-06', { doseAmount: 1 })).toThrow(
      'today or a later day',
    );
  });

  it('adds no row when nothing differs', () => {
    expect(applyChange(makeProtocol(), TODAY, { doseAmount: 0.25 })).toEqual(makeProtocol());
  });

  it('replaces an earlier change from the same date', () => {
    const protocol = applyChange(applyChange(makeProtocol(), TODAY, { doseAmount: 1 }), TODAY, {
      doseAmount: 2,
    });
    expect(listStepDoses(protocol)).toEqual([
      ['2027-01-01', 0.25],
      [TODAY, 2],
    ]);
  });

  it('keeps the count of a cycle', () => {
    const protocol = applyChange(makeProtocolWith({ cycleOnDays: 10, cycleOffDays: 20 }), TODAY, {
      doseAmount: 1,
    });
    expect(getCyclePosition(protocol.schedules[1]!, TODAY)).toMatchObject({
      phase: 'on',
      dayIndex: 6,
    });
  });

  it('counts a newly added cycle from the change date', () => {
    const protocol = applyChange(makeProtocol(), TODAY, { cycleOnDays: 2, cycleOffDays: 20 });
    expect(listDueDates(protocol, TODAY, '2027-01-20')).toEqual([TODAY, '2027-01-08']);
  });

  it('keeps the dates of an interval', () => {
    const protocol = applyChange(
      makeProtocolWith({ frequency: 'everyNDays', intervalDays: 4 }),
      TODAY,
      { doseAmount: 1 },
    );
    expect(listDueDates(protocol, TODAY, '2027-01-14')).toEqual(['2027-01-09', '2027-01-13']);
  });

  it('counts a different interval from the last due date', () => {
    const protocol = applyChange(
      makeProtocolWith({ frequency: 'everyNDays', intervalDays: 5 }),
      TODAY,
      { intervalDays: 7 },
    );
    expect(listDueDates(protocol, '2027-01-06', '2027-01-14')).toEqual([
      '2027-01-06',
      '2027-01-13',
    ]);
  });

  it('carries a new time into the planned steps', () => {
    const series = getSeries(
      applyChange(makeSteppedProtocol(), TODAY, { timeOfDay: '20:00' }),
      SERIES_ID,
    );
    expect(series.map((row) => row.timeOfDay)).toEqual(['08:00', '20:00', '20:00', '20:00']);
  });

  it('ends a new dose at the next dose step', () => {
    const series = getSeries(
      applyChange(makeSteppedProtocol(), TODAY, { doseAmount: 0.3 }),
      SERIES_ID,
    );
    expect(series.map((row) => row.doseAmount)).toEqual([0.25, 0.3, 0.5, 1]);
  });

  it('carries a new dose through a planned change of time', () => {
    const planned = applyChange(makeProtocol(), '2027-02-01', { timeOfDay: '20:00' });
    const series = getSeries(applyChange(planned, TODAY, { doseAmount: 0.3 }), SERIES_ID);
    expect(series.map((row) => row.doseAmount)).toEqual([0.25, 0.3, 0.3]);
  });
});

describe('setScheduleEnd', () => {
  it('removes the planned steps', () => {
    const protocol = setScheduleEnd(makeSteppedProtocol(), SERIES_ID, TODAY, makeContext());
    expect(protocol.schedules).toEqual([makeSchedule({ endDate: TODAY })]);
  });

  it('removes an end date', () => {
    const protocol = setScheduleEnd(
      makeProtocolWith({ endDate: '2027-01-20' }),
      SERIES_ID,
      null,
      makeContext(),
    );
    expect(protocol).toEqual(makeProtocol());
  });

  it('rejects extending a schedule that has ended', () => {
    const protocol = makeProtocolWith({ endDate: '2027-01-03' });
    expect(() => setScheduleEnd(protocol, SERIES_ID, null, makeContext())).toThrow('has ended');
  });
});
