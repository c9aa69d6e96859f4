/** Every commit, and every return to the foreground, invalidates the keys under this prefix. */
const STORE = 'store';

export const QUERY_KEYS = {
  database: ['database'],
  store: [STORE],
  protocol: [STORE, 'protocol'],
  undoPoint: [STORE, 'undoPoint'],
  today: [STORE, 'today'],
  nearestOpenDose: (compoundId: string, takenAt: string) => [
    STORE,
    'nearestOpenDose',
    compoundId,
    takenAt,
  ],
} as const;
