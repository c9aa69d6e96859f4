/** Every commit, and every return to the foreground, invalidates the keys under this prefix. */
const STORE = 'store';

export const QUERY_KEYS = {
  database: ['database'],
  session: ['session'],
  store: [STORE],
  backupState: (email: string | null) => [STORE, 'backupState', email],
  protocol: [STORE, 'protocol'],
  undoPoint: [STORE, 'undoPoint'],
  exportStatus: [STORE, 'exportStatus'],
  firstEntryDate: [STORE, 'firstEntryDate'],
  dataSummary: [STORE, 'dataSummary'],
  importPlan: (fileId: string, options: object) => ['importPlan', fileId, options],
  today: [STORE, 'today'],
  goals: [STORE, 'goals'],
  goalProgress: [STORE, 'goalProgress'],
  dayView: (date: string) => [STORE, 'dayView', date],
  dailyNote: (date: string) => [STORE, 'dailyNote', date],
  healthEntries: (from: string, to: string) => [STORE, 'healthEntries', from, to],
  recentHealthTexts: (kind: string) => [STORE, 'recentHealthTexts', kind],
  calendarMonth: (month: string) => [STORE, 'calendarMonth', month],
  levelsOverview: [STORE, 'levelsOverview'],
  compoundLevels: (request: object) => [STORE, 'compoundLevels', request],
  compoundList: [STORE, 'compoundList'],
  compoundView: (compoundId: string) => [STORE, 'compoundView', compoundId],
  compoundLogs: (compoundId: string, limit: number) => [STORE, 'compoundLogs', compoundId, limit],
  siteStatuses: [STORE, 'siteStatuses'],
  siteLogs: (siteId: string, limit: number) => [STORE, 'siteLogs', siteId, limit],
  latestVials: (compoundId: string) => [STORE, 'latestVials', compoundId],
  hasRecordedAmounts: (compoundId: string) => [STORE, 'hasRecordedAmounts', compoundId],
  openDoseOffer: (compoundId: string, takenAt: string) => [
    STORE,
    'openDoseOffer',
    compoundId,
    takenAt,
  ],
} as const;

export const MUTATION_KEYS = {
  /** The prefix of every task that uses the account. Only one runs at a time. */
  accountTask: ['accountTask'],
  backupUpload: ['accountTask', 'upload'],
} as const;
