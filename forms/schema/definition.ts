import type {
  ChecklistRole,
  Field,
  FieldRow,
  FormTemplate,
  SketchGuide,
  TemplateTable,
  WorksheetCode,
} from '../../src/domain/formModel/template';

export interface CellOptions extends Pick<Field, 'carriesUntil'> {
  /** The id of the section that a moved cell came from, which stays the prefix of its field id. */
  idPrefix?: string;
  /** Relative width. The spans of a row of labeled cells add up to 12, so that its rules align. */
  span?: number;
  /** Overrides the default for this kind of cell in a section that carries over. */
  carriesOver?: boolean;
  /** The printed label or column heading, where it differs from the label in the app. */
  heading?: string;
  /** A heading above the adjacent columns that share it. */
  headingGroup?: string;
  /** A hex color printed as a stripe on the column's heading. */
  stripeColor?: string;
}

interface InputCell extends CellOptions {
  /** Permanent. The field id is this, prefixed with the id of its row or else of its section. */
  id: string;
  label: string;
  row?: FieldRow;
  /** The section that the field belongs to, where it is printed in another. */
  section?: string;
}

export type TextCellOptions = CellOptions &
  Pick<Field, 'format' | 'isPlanned' | 'spanStart' | 'suggests' | 'defaultFormula'>;

export interface TextCell
  extends InputCell, TextCellOptions, Pick<Field, 'formula' | 'prefillKey'> {
  kind: 'text';
  /** More than one line makes a `multiline` field. */
  lineCount?: number;
}

export interface CheckboxCell extends InputCell {
  kind: 'checkbox';
  /** Printed beside the box in a grid, where a box has no label by default. */
  caption?: string;
  /** Joins the box to the one-of group of that id in its row. */
  groupId?: string;
}

export interface ChoiceCell extends InputCell {
  kind: 'choice';
  /** Labels, keyed by permanent option id. */
  options: Record<string, string>;
  isExclusive: boolean;
}

/** Printed text in a grid. */
export interface CaptionCell extends CellOptions {
  kind: 'caption';
  label: string;
  style: 'rowNumber' | 'rowHeading' | 'body';
}

export type FieldCell = TextCell | CheckboxCell | ChoiceCell;
export type GridCell = FieldCell | CaptionCell;

export type TableDefinition = Omit<TemplateTable, 'section' | 'overflowNote'>;

/** Cells side by side, each with its label above its value. */
export type RowBlock = FieldCell[];

/** Cells under the last columns of a grid. The caption spans the columns before them. */
export interface GridFooter {
  caption: string;
  cells: TextCell[];
  columnsPerCell?: number;
}

/** Rows under column headings. The cells of the first row define the columns. */
export interface GridBlock {
  kind: 'grid';
  rows: GridCell[][];
  footers?: GridFooter[];
  table?: TableDefinition;
}

/** A table whose rows are too wide for one line, so each prints as rows of labeled cells. */
export interface RecordsBlock {
  kind: 'records';
  records: RowBlock[][];
  table: TableDefinition;
}

export interface SketchBlock {
  kind: 'sketch';
  guide: SketchGuide;
  /** In points. Permanent: strokes are stored as fractions of the area. */
  height: number;
}

export interface TaskDefinition {
  /** Permanent. */
  id: string;
  text: string;
  isRecurring?: boolean;
}

export interface TasksBlock {
  kind: 'tasks';
  tasks: TaskDefinition[];
}

export type Block = RowBlock | GridBlock | RecordsBlock | SketchBlock | TasksBlock;

export interface SectionDefinition {
  id: string;
  title: string;
  prompt?: string;
  /** Whether "Copy from OP n" offers the section. */
  carriesOver?: boolean;
  /** A section of printed text alone. It has no number and is not listed in the template. */
  isReference?: boolean;
  /** Prints the title band in red. */
  isEmergency?: boolean;
  blocks: Block[];
  /** Formulas printed in the title band. */
  totals?: TextCell[];
}

export interface FormDefinition extends Pick<FormTemplate, 'title' | 'shortTitle' | 'notice'> {
  /** The sections of each page. */
  pages: SectionDefinition[][];
}

export interface WorksheetDefinition extends FormDefinition {
  code: WorksheetCode;
}

export interface ChecklistDefinition extends FormDefinition {
  role: ChecklistRole;
}
