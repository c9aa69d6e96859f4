import type { Compound } from '@/models/protocol/compound';
import type { Schedule } from '@/models/protocol/schedule';

export const ROUTINE_TIMES = { Morning: '08:00', Midday: '13:00', Evening: '21:00' };

/** Offsets are in days from today, so that every sample size has the same protocol today. */
export interface SeriesTemplate {
  routine: keyof typeof ROUTINE_TIMES;
  /** The dose before the first step. */
  doseAmount: number;
  /** Oldest first. */
  steps?: { offset: number; doseAmount: number }[];
  /** Day 0 of the cycle and of the every-N-days interval. Defaults to today. */
  anchorOffset?: number;
  /** Overrides for a daily schedule without a cycle. */
  fields?: Partial<Schedule>;
}

export interface CompoundTemplate extends Pick<
  Compound,
  'id' | 'name' | 'halfLifeHours' | 'doseUnit' | 'route' | 'color'
> {
  vial?: { totalAmount: number; concentrationPerMl?: number; hasSpare?: boolean };
  /** Empty for a compound that is taken as needed. */
  series: SeriesTemplate[];
}

export const WEEKLY_COMPOUND_ID = 'semaglutide';
export const AS_NEEDED_DOSE = { compoundId: 'melatonin', amount: 1, timeOfDay: '22:30' };

/** The doses and schedules are invented test data. */
export const COMPOUND_TEMPLATES: CompoundTemplate[] = [
  {
    id: WEEKLY_COMPOUND_ID,
    name: 'Semaglutide',
    halfLifeHours: 168,
    doseUnit: 'mg',
    route: 'injection',
    color: 'teal',
    vial: { totalAmount: 5, concentrationPerMl: 2.5, hasSpare: true },
    series: [
      {
        routine: 'Morning',
        doseAmount: 0.25,
        steps: [
          { offset: -56, doseAmount: 0.5 },
          { offset: 21, doseAmount: 0.75 },
        ],
        fields: { frequency: 'everyNDays', intervalDays: 7, reminderOn: true },
      },
    ],
  },
  {
    id: 'bpc-157',
    name: 'BPC-157',
    halfLifeHours: 0.253,
    doseUnit: 'mcg',
    route: 'injection',
    color: 'coral',
    vial: { totalAmount: 5000, concentrationPerMl: 2500, hasSpare: true },
    series: [
      {
        routine: 'Morning',
        doseAmount: 250,
        anchorOffset: -9,
        fields: { cycleOnWeeks: 4, cycleOffWeeks: 2, reminderOn: true },
      },
    ],
  },
  {
    id: 'testosterone-cypionate',
    name: 'Testosterone cypionate',
    halfLifeHours: 192,
    doseUnit: 'mg',
    route: 'injection',
    color: 'blue',
    vial: { totalAmount: 1000, concentrationPerMl: 200 },
    series: [
      {
        routine: 'Evening',
        doseAmount: 40,
        steps: [
          { offset: -2900, doseAmount: 50 },
          { offset: -1500, doseAmount: 60 },
          { offset: -180, doseAmount: 50 },
        ],
        fields: { frequency: 'weekdays', weekdays: [1, 4], reminderOn: true },
      },
    ],
  },
  {
    id: 'hcg',
    name: 'hCG',
    halfLifeHours: 29,
    doseUnit: 'IU',
    route: 'injection',
    color: 'rose',
    vial: { totalAmount: 5000, concentrationPerMl: 1000 },
    series: [
      {
        routine: 'Evening',
        doseAmount: 250,
        anchorOffset: -1,
        fields: { frequency: 'everyNDays', intervalDays: 3 },
      },
    ],
  },
  {
    id: 'ipamorelin',
    name: 'Ipamorelin',
    halfLifeHours: 2,
    doseUnit: 'mcg',
    route: 'injection',
    color: 'violet',
    vial: { totalAmount: 5000, concentrationPerMl: 2000 },
    series: [
      {
        routine: 'Evening',
        doseAmount: 200,
        anchorOffset: -46,
        fields: {
          frequency: 'weekdays',
          weekdays: [1, 2, 3, 4, 5],
          cycleOnWeeks: 8,
          cycleOffWeeks: 4,
        },
      },
    ],
  },
  {
    id: 'vitamin-d3',
    name: 'Vitamin D3',
    halfLifeHours: 360,
    doseUnit: 'IU',
    route: 'oral',
    color: 'amber',
    series: [{ routine: 'Morning', doseAmount: 2000, fields: { followsRoutine: true } }],
  },
  {
    id: 'creatine',
    name: 'Creatine',
    halfLifeHours: 2.87,
    doseUnit: 'g',
    route: 'oral',
    color: 'slate',
    vial: { totalAmount: 500 },
    series: [{ routine: 'Midday', doseAmount: 5 }],
  },
  {
    id: 'magnesium',
    name: 'Magnesium',
    halfLifeHours: 8.3,
    doseUnit: 'capsule',
    route: 'oral',
    color: 'plum',
    vial: { totalAmount: 180 },
    series: [
      { routine: 'Midday', doseAmount: 1 },
      { routine: 'Evening', doseAmount: 2 },
    ],
  },
  {
    id: 'vitamin-c',
    name: 'Vitamin C',
    halfLifeHours: 12,
    doseUnit: 'mg',
    route: 'oral',
    color: 'green',
    series: [
      { routine: 'Morning', doseAmount: 250 },
      { routine: 'Evening', doseAmount: 250 },
    ],
  },
  {
    id: 'coenzyme-q10',
    name: 'Coenzyme Q10',
    halfLifeHours: 33,
    doseUnit: 'capsule',
    route: 'oral',
    color: 'coral',
    vial: { totalAmount: 120 },
    series: [{ routine: 'Midday', doseAmount: 1 }],
  },
  {
    id: 'ashwagandha',
    name: 'Ashwagandha',
    halfLifeHours: 3.04,
    doseUnit: 'mg',
    route: 'oral',
    color: 'olive',
    series: (['Morning', 'Evening'] as const).map((routine) => ({
      routine,
      doseAmount: 300,
      anchorOffset: -24,
      fields: { cycleOnDays: 60, cycleOffDays: 10 },
    })),
  },
  {
    id: AS_NEEDED_DOSE.compoundId,
    name: 'Melatonin',
    halfLifeHours: 0.75,
    doseUnit: 'tablet',
    route: 'oral',
    color: 'violet',
    vial: { totalAmount: 60 },
    series: [],
  },
];
