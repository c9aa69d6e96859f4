import { archiveCompound, pauseCompound, removeCompound } from '@/models/protocol/compound-changes';
import type { Protocol } from '@/models/protocol/protocol';
import { parseSnapshot } from '@/models/snapshot/parse-snapshot';
import { addDays } from '@/models/time/local-date';
import { listDueDoses } from '@/models/protocol/due-doses';
import { replaceWithSnapshot } from '@/storage/data/snapshot-repository';

import { setSuiteTimeZone } from '../../jest/time-zone';
import { makeSnapshot, makeStack } from '../../support/builders';
import { commitUndo } from '../../support/dose-actions';
import { createSyncedHarness, PLATFORMS } from '../../support/reminder-harness';
import { makeMultiReminderSnapshot, makeReminderSnapshot } from '../../support/reminder-snapshots';
import { applyChange } from '../../support/schedule-changes';

const TODAY = '2027-01-07';
const TWELVE_TIMES = Array.from({ length: 12 }, (_, index) => ({ timeOfDay: `${10 + index}:00` }));

describe.each(PLATFORMS)('on %s', (platform) => {
  it('names the compound and its dose at the scheduled time', async () => {
    const { system } = await createSyncedHarness(platform);

    expect(system.advanceClockTo('2027-01-07T07:59')).toEqual([]);
    expect(system.advanceClockTo('2027-01-07T08:00')).toMatchObject([
      { text: 'Compound A: 0.25 mg on your schedule. Tap to log.' },
    ]);
  });

  it('schedules only the on-phase days of a cycle', async () => {
    const snapshot = makeReminderSnapshot({ startDate: TODAY, cycleOnDays: 2, cycleOffDays: 5 });
    const app = await createSyncedHarness(platform, snapshot);

    expect(app.listAlarmTimes().slice(0, 3)).toEqual([
      '2027-01-07T08:00',
      '2027-01-08T08:00',
      '2027-01-14T08:00',
    ]);
  });

  it('schedules nothing before a cycle starts', async () => {
    const cycle = { startDate: '2027-01-10', cycleOnWeeks: 4, cycleOffWeeks: 2 };
    const app = await createSyncedHarness(platform, makeReminderSnapshot(cycle));

    expect(app.listAlarmTimes()[0]).toBe('2027-01-10T08:00');
  });

  it('keeps only the new time after a schedule moves from 16:00 to 17:50', async () => {
    const app = await createSyncedHarness(platform, makeReminderSnapshot({ timeOfDay: '16:00' }));

    await app.changeProtocol((protocol) => applyChange(protocol, TODAY, { timeOfDay: '17:50' }));
    await app.syncReminders();

    expect(app.listAlarmTimes()[0]).toBe('2027-01-07T17:50');
    expect(app.listAlarmTimes().filter((time) => !time.endsWith('17:50'))).toEqual([]);
  });

  it.each(['logDueDose', 'skipDueDose'] as const)('cancels a reminder after %s', async (method) => {
    const app = await createSyncedHarness(platform);

    await app[method](TODAY);
    await app.syncReminders();

    expect(app.listAlarmTimes()[0]).toBe('2027-01-08T08:00');
  });

  it('reschedules a reminder when its log is undone', async () => {
    const app = await createSyncedHarness(platform);
    await app.logDueDose(TODAY);
    await app.syncReminders();

    await commitUndo(app.database);
    await app.syncReminders();

    expect(app.listAlarmTimes()[0]).toBe('2027-01-07T08:00');
  });

  it('removes a logged dose from a merged reminder', async () => {
    const app = await createSyncedHarness(platform, makeMultiReminderSnapshot([{}, {}, {}]));

    await app.logDueDose(TODAY, 'schedule-2');
    await app.syncReminders();

    expect(app.system.listAlarms()[0]?.text).toBe('2 doses are due: Compound 1, Compound 3');
  });

  it.each<[string, (protocol: Protocol) => Protocol]>([
    ['paused', (protocol) => pauseCompound(protocol, 'compound-a', TODAY)],
    ['archived', (protocol) => archiveCompound(protocol, 'compound-a', TODAY)],
    [
      'deleted',
      (protocol) => removeCompound(protocol, { compoundId: 'compound-a', keepRecord: true }, TODAY),
    ],
  ])('cancels every notification of a compound that is %s', async (_, update) => {
    const app = await createSyncedHarness(platform);

    await app.changeProtocol(update);
    await app.syncReminders();

    expect(app.system.listAlarms()).toEqual([]);
  });

  it('schedules restored reminders, except those of an inactive stack', async () => {
    const app = await createSyncedHarness(platform, makeSnapshot());
    const backup = parseSnapshot({
      ...makeMultiReminderSnapshot([{ cycleOnWeeks: 4, cycleOffWeeks: 2 }, {}]),
      stacks: [makeStack({ compoundIds: ['compound-2'], active: false })],
    });

    await replaceWithSnapshot(app.database, backup);
    await app.syncReminders();

    const texts = app.system.listAlarms().map((alarm) => alarm.text);
    expect(texts[0]).toContain('Compound 1');
    expect(texts.join()).not.toContain('Compound 2');
  });

  it('removes names and amounts from pending notifications when names are hidden', async () => {
    const app = await createSyncedHarness(platform);

    await app.database.write((transaction) =>
      transaction.updateSettings({ remindersHideNames: true }),
    );
    await app.syncReminders();

    expect(app.system.listAlarms()[0]?.text).toBe('A dose is due: Open Ebbline for the details.');
    expect(JSON.stringify([...app.system.requests.values()])).not.toMatch(/Compound A|mg/);
  });

  it('reminds of 12 daily compounds on day 14 without a launch', async () => {
    const snapshot = makeMultiReminderSnapshot(Array(12).fill({}));
    const { system } = await createSyncedHarness(platform, snapshot);

    const firedAlarms = system.advanceClockTo('2027-01-20T08:00');

    expect(firedAlarms).toHaveLength(14);
    expect(firedAlarms.at(-1)?.text).toMatch(/^12 doses are due: Compound 1, .*Compound 12$/);
  });

  it('keeps the next dose after a long off-phase when other schedules fill the limit', async () => {
    const longCycle = { cycleOnDays: 5, cycleOffDays: 360 };
    const snapshot = makeMultiReminderSnapshot([longCycle, ...TWELVE_TIMES]);
    const app = await createSyncedHarness(platform, snapshot);

    expect(app.listAlarmTimes()[0]).toBe('2027-01-07T10:00');
    expect(app.listAlarmTimes().at(-1)).toBe('2028-01-01T08:00');
  });

  it('schedules notices from the first dose that exceeds the limit', async () => {
    const app = await createSyncedHarness(platform, makeMultiReminderSnapshot(TWELVE_TIMES));
    // 12 reminders a day: iOS has room for 60 and Android for 446.
    const [date, time] = platform === 'ios' ? ['2027-01-12', '10:00'] : ['2027-02-13', '12:00'];

    expect(app.status.scheduledThrough).toBe(addDays(date, -1));
    expect(app.listAlarmTimes('notice')).toEqual(
      [0, 1, 7].map((dayOffset) => `${addDays(date, dayOffset)}T${time}`),
    );
  });

  it('schedules no notice when every remaining dose fits', async () => {
    const app = await createSyncedHarness(
      platform,
      makeReminderSnapshot({ endDate: '2027-01-20' }),
    );

    expect(app.status.scheduledThrough).toBe('2027-01-20');
    expect(app.listAlarmTimes('notice')).toEqual([]);
  });

  describe('in Berlin', () => {
    setSuiteTimeZone('Europe/Berlin');

    it.each([
      ['2027-03-28', '2027-03-28T01:30:00Z'],
      ['2027-10-31', '2027-10-31T00:30:00Z'],
    ])(
      'has one dose and one 02:30 reminder on the transition day %s',
      async (date, expectedInstant) => {
        const snapshot = makeReminderSnapshot({ timeOfDay: '02:30' });
        const { system } = await createSyncedHarness(platform, snapshot, `${date}T00:00`);

        expect(listDueDoses(snapshot, { from: date, to: date })).toHaveLength(1);
        expect(system.advanceClockTo(`${date}T23:59`)).toMatchObject([
          { date: new Date(expectedInstant) },
        ]);
      },
    );

    it('does not remind again after a sync in the repeated hour', async () => {
      const snapshot = makeReminderSnapshot({ timeOfDay: '02:30' });
      const app = await createSyncedHarness(platform, snapshot, '2027-10-31T00:00');
      app.system.advanceClockTo('2027-10-31T01:10:00Z');

      await app.syncReminders();

      expect(app.listAlarmTimes()[0]).toBe('2027-11-01T02:30');
    });
  });

  describe('after a change of time zone', () => {
    let app: Awaited<ReturnType<typeof createSyncedHarness>>;
    beforeAll(async () => {
      app = await createSyncedHarness(platform);
    });
    setSuiteTimeZone('Asia/Kolkata');

    it('keeps every reminder at its wall-clock time', async () => {
      await app.launchApp().syncReminders();

      expect(app.listAlarmTimes()[0]).toBe('2027-01-08T08:00');
      expect(app.listAlarmTimes().filter((time) => !time.endsWith('08:00'))).toEqual([]);
    });
  });
});
