import type { DoseUnit } from '../amounts/dose-unit';
import type { ParsedNumber } from '../amounts/parse-number';
import type { DoseLog } from '../doses/dose-log';
import type { HealthEntry } from '../health/health-entry';
import type { Compound, Route } from '../protocol/compound';
import type { SiteId } from '../sites/site';
import type { LocalDate } from '../time/local-date';
import type { ScaleUnit } from './cells/quantity-cell';
import type { SkippedRow } from './row-error';
import type { ImportField, ImportSource } from './sources';

/** `line` is the 1-based line of the file on which the row starts. */
export type TableRow = { line: number; cells: string[] };

export type ImportTable = {
  source: ImportSource;
  delimiter: string;
  headers: string[];
  rows: TableRow[];
};

/** The column index of each assigned field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** A row's text by field; empty for a field without a column. */
export type RowValues = Record<ImportField, string>;

/** Something that the file leaves open. The import is blocked while `value` is `null`. */
export type ImportQuestion = {
  id: string;
  label: string;
  hint?: string;
  /** `null` if the user types the answer. */
  options: { value: string; label: string }[] | null;
  /** Why the typed answer is invalid. */
  error?: string;
  value: string | null;
};

export type RowDates = { questions: ImportQuestion[]; datesByLine: Map<number, LocalDate | null> };

/** The chosen option's value, or the typed text, by question id. */
export type ImportAnswers = Partial<Record<string, string>>;

/** Everything that the user controls in the preview and that changes which rows are imported. */
export type ImportOptions = {
  columns: ColumnMapping;
  answers: ImportAnswers;
  /** Names the compound of a file without a compound column. */
  compoundName: string;
  excludedNameKeys: readonly string[];
};

export type RowTime = {
  takenAt: string;
  localDate: LocalDate;
  hasTime: boolean;
  /** The date and minute as the file states them, independent of the device's time zone. */
  sourceTime: string;
};

/** A dose as the file states it, before it is matched to a compound. */
export type DoseRow = RowTime & {
  line: number;
  name: string;
  numberText: string;
  parsedAmount: Extract<ParsedNumber, { status: 'valid' | 'ambiguous' }>;
  unit: DoseUnit | ScaleUnit | null;
  /** The 2 of "2 x 500 mg", the value of a column such as "Qty", or 1. */
  count: number;
  isCountInAmount: boolean;
  /** The text of the concentration column. It only tells strengths apart, and is never parsed. */
  concentration: string;
  siteText: string;
  siteId: SiteId | null;
  note: string;
  route: Route | null;
  halfLifeHours: number | null;
};

export type WeightRow = { line: number; date: LocalDate; value: number; unit: 'kg' | 'lb' | null };

/** A stored compound, or a new one whose half-life may still be unknown. */
export type CompoundDraft = Omit<Compound, 'halfLifeHours'> & { halfLifeHours: number | null };

export type PlannedDose = Pick<DoseRow, 'line' | 'hasTime'> & {
  nameKey: string;
  compound: CompoundDraft;
  log: DoseLog;
  /** The file's site is not on the body map, so its text went into the note. */
  isSiteInNote: boolean;
};

export type PlannedWeight = { line: number; entry: HealthEntry };

export type PlannedCompound = {
  nameKey: string;
  compound: CompoundDraft;
  isNew: boolean;
  /** The compound is new and the file leaves its route open, so the user may change it. */
  isRouteAssumed: boolean;
  doseCount: number;
};

export type ImportPlan = {
  /** Why no row can be read with the current columns. */
  columnError: string | null;
  questions: ImportQuestion[];
  compounds: PlannedCompound[];
  doses: PlannedDose[];
  weights: PlannedWeight[];
  skippedRows: SkippedRow[];
};
