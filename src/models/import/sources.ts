/** What a column can hold, with the label that the user sees. */
export const FIELD_LABELS = {
  date: 'Date',
  time: 'Time',
  compound: 'Compound',
  amount: 'Amount',
  unit: 'Unit',
  count: 'How many',
  concentration: 'Concentration',
  site: 'Site',
  note: 'Note',
  status: 'Taken or not',
  skipped: 'Skipped or not',
  weight: 'Body weight',
  route: 'Route',
  halfLife: 'Half-life in hours',
  meridiem: 'AM or PM',
  utcOffset: 'UTC offset',
} as const;
export type ImportField = keyof typeof FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(FIELD_LABELS) as ImportField[];

export type ImportSource = {
  label: string;
  /** Matches the normalized header names, joined by commas. */
  headerPattern: RegExp;
  /** Normalized header names by field, best first. They take precedence over `COMMON_NAMES`. */
  columnNames?: Partial<Record<ImportField, string[]>>;
  /**
   * The source's only fields, with the index to use if a header is translated. A negative index
   * counts from the last column.
   */
  columnIndexes?: Partial<Record<ImportField, number>>;
  /** Set if the exporter never quotes, so that a note may contain this delimiter or a line break. */
  unquotedDelimiter?: string;
};

/** Normalized header names by field, best first: English, then German, French and Spanish. */
// prettier-ignore
export const COMMON_NAMES: Record<ImportField, string[]> = {
  date: ['date taken', 'taken at', 'taken on', 'date', 'date time', 'datetime', 'date and time',
    'timestamp', 'injection date', 'dose date', 'shot date', 'day', 'when', 'datum', 'fecha'],
  time: ['time taken', 'time', 'time of day', 'injection time', 'dose time', 'uhrzeit', 'zeit',
    'heure', 'hora'],
  compound: ['compound', 'compound name', 'peptide', 'peptide name', 'medication',
    'medication name', 'medicine', 'med', 'drug', 'drug name', 'supplement', 'substance', 'product',
    'treatment', 'hormone', 'medikament', 'praparat', 'wirkstoff', 'name', 'item', 'shot',
    'injection', 'spritze', 'medicament', 'produit', 'medicamento', 'inyeccion'],
  amount: ['actual dose', 'dose actual', 'actual amount', 'dose taken', 'amount taken', 'dose',
    'dosage', 'dose amount', 'amount', 'quantity', 'qty', 'dosis', 'dosierung',
    'menge', 'quantite', 'cantidad'],
  unit: ['dose unit', 'dose units', 'unit', 'units', 'uom', 'einheit', 'unite', 'unidad'],
  count: ['quantity', 'qty', 'pills', 'tablets', 'capsules', 'anzahl'],
  concentration: ['concentration', 'conc', 'vial concentration', 'mg ml', 'mcg ml', 'vial strength',
    'strength', 'vial size', 'vial mg', 'konzentration', 'concentracion'],
  site: ['site', 'injection site', 'shot site', 'location', 'injection location', 'stelle',
    'injektionsstelle', 'sitio', 'zona'],
  note: ['note', 'notes', 'comment', 'comments', 'remarks', 'notiz', 'notizen', 'nota', 'notas'],
  status: ['taken', 'status', 'done', 'completed', 'dose taken', 'injected', 'administered',
    'given', 'eingenommen', 'pris', 'tomado'],
  skipped: ['skipped', 'missed', 'skipped dose', 'missed dose', 'not taken'],
  weight: ['weight', 'body weight', 'bodyweight', 'gewicht', 'poids', 'peso'],
  route: ['route'],
  halfLife: ['half life hours'],
  meridiem: ['am pm', 'am or pm', 'time of day'],
  utcOffset: ['utc offset', 'time zone', 'timezone'],
};

export const SPREADSHEET_SOURCE: ImportSource = { label: 'Spreadsheet', headerPattern: /^/ };

export const APP_SOURCES: readonly ImportSource[] = [
  { label: 'Ebbline export', headerPattern: /half life hours,utc offset/ },
  {
    label: 'Shotsy export',
    headerPattern: /shot notes|recorded weight/,
    columnNames: { compound: ['shot'], note: ['shot notes'], weight: ['recorded weight'] },
  },
  {
    label: 'MedTimer export',
    headerPattern: /iso ?8601.*iso ?8601/,
    columnNames: {
      compound: ['name'],
      amount: ['dosage'],
      note: ['notes'],
      date: ['taken iso 8601'],
    },
    columnIndexes: { compound: 1, amount: 2, note: -3, date: -1 },
    unquotedDelimiter: ';',
  },
];
