import type { Formula, Operand } from '../formulas/formula';
import type { PageRect, Rect } from './geometry';

/** In package order. */
export const WORKSHEET_CODES = [
  'CW-A',
  'CW-F',
  'CW-H',
  'CW-L',
  'CW-M',
  'CS-P',
  'CS-L',
  'CS-S',
  'CA-1',
  'PAR',
] as const;

/** In package order. */
export const CHECKLIST_ROLES = ['IC', 'PIO', 'LNO', 'SOFR'] as const;

export type WorksheetCode = (typeof WORKSHEET_CODES)[number];
export type ChecklistRole = (typeof CHECKLIST_ROLES)[number];
export type FormCode = WorksheetCode | ChecklistRole;

export type FieldType = 'text' | 'multiline' | 'checkbox' | 'drawing' | 'prefill';
export type PrefillKey =
  | 'incidentName'
  | 'incidentNumber'
  | 'opStart'
  | 'opEnd'
  | 'completedBy'
  | 'officerName'
  | 'homeAgency';

/** A time is typed and shown as `HH:mm`, and stored as a Timestamp. */
type InputFormat = 'time' | 'count' | 'phone';

export type SuggestionKind = 'unit' | 'division' | 'hospital' | 'agency';

/** What a drawing area prints over its grid. */
export type SketchGuide = 'none' | 'northArrow' | 'buildingSides';

export interface ChoiceGroup {
  id: string;
  /** Empty when the label of the row is the whole question. */
  label: string;
  /** Checking one box of an exclusive group clears the others. */
  isExclusive: boolean;
}

/** The row of a growing table or of a fixed matrix that a field belongs to. */
export interface FieldRow {
  /** The common prefix of the row's field ids: `assignments.3`, `people.public`. */
  id: string;
  /** "Assignment 3", "Public". */
  label: string;
  /** Absent in a fixed matrix. */
  tableId?: string;
  /** Starts at 1. Absent in a fixed matrix. */
  number?: number;
}

/** A worksheet field. Fields of rows added past the printed ones have no position. */
export interface Field {
  /** Permanent: stored values are keyed by it. */
  id: string;
  /** The id of a TemplateSection. */
  section: string;
  /** The section that prints the field, where a table row has cells outside its own table. */
  printedSection?: string;
  /** The column heading in a table; the option in a choice group. */
  label: string;
  type: FieldType;
  prefillKey?: PrefillKey;
  format?: InputFormat;
  /** A future time, such as an ETA. Any other time is an event. */
  isPlanned?: boolean;
  /** For a time that ends a span, as Out does: the field at which the span starts. */
  spanStart?: Operand;
  /** The kind of known names that the input offers. */
  suggests?: SuggestionKind;
  /** A field with a formula is read-only and never stored. */
  formula?: Formula;
  /** Derives what an editable field shows while it is blank. A typed value overrides it. */
  defaultFormula?: Formula;
  choiceGroup?: ChoiceGroup;
  row?: FieldRow;
  sketchGuide?: SketchGuide;
  maxLength?: number;
  /** Whether "Copy from OP n" may copy the value. */
  carriesOver?: boolean;
  /** The field, such as Met or Lifted, whose value stops this one from being copied. */
  carriesUntil?: Operand;
}

/** A printed field. Its rectangle is the area that the value is drawn in. */
export interface TemplateField extends Field, PageRect {
  templateCode: FormCode;
  order: number;
  /** The tap target: the ruled cell, or a check box with its label. */
  cell: Rect;
  align?: 'center';
}

export interface TemplateSection {
  id: string;
  title: string;
  page: number;
  /** Guidance printed with the section. */
  prompt?: string;
}

/** The column ids of a table whose rows name units. */
export interface UnitColumns {
  name: string[];
  leader?: string[];
  assignment?: string[];
  /** The crew is the sum of these columns. */
  crewCount?: string[];
}

/** A table that grows past its printed rows. Field ids are `<id>.<row number>.<column id>`. */
export interface TemplateTable {
  id: string;
  section: string;
  /** The singular noun for one row: "Assignment", "Patient". */
  rowLabel: string;
  printedRowCount: number;
  /** Where the page notes that rows continue. */
  overflowNote: PageRect;
  unitColumns?: UnitColumns;
}

export interface FormTemplate {
  /** "Fire/Structural Command Worksheet". */
  title: string;
  /** "Fire/Structural". */
  shortTitle: string;
  /** A handling notice, printed beside the title of every page. */
  notice?: string;
  /** Asset path of the whole form, for export. */
  pdfAsset: string;
  /** Asset path of each page, for display. */
  pageAssets: string[];
  pages: number;
  sections: TemplateSection[];
  /** In reading order, with each page's prefill header. A checklist has only prefill fields. */
  fields: TemplateField[];
}

/** What a list of forms shows; reading it loads no template. */
export interface FormSummary extends Pick<FormTemplate, 'title' | 'shortTitle' | 'pages'> {
  /** 0 for a worksheet. */
  taskCount: number;
}

export interface WorksheetTemplate extends FormTemplate {
  code: WorksheetCode;
  tables: TemplateTable[];
}

/** A checklist task. Its rectangle is its check box. */
export interface ChecklistTask extends PageRect {
  /** Permanent: stored checks and log entries are keyed by it. */
  id: string;
  section: string;
  text: string;
  order: number;
  isRecurring: boolean;
  /** The whole printed row. */
  cell: Rect;
  /** The area that the check time is drawn in. */
  timeBox: Rect;
}

export interface ChecklistTemplate extends FormTemplate {
  role: ChecklistRole;
  tasks: ChecklistTask[];
}
