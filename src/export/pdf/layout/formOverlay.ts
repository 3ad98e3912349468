import { getFieldName } from '../../../domain/fields/fieldName';
import { getPrefillText } from '../../../domain/fields/prefill';
import type { PageRect } from '../../../domain/geometry';
import { PAPER_COLORS } from '../../../domain/paper';
import type { FormTemplate, TemplateField } from '../../../domain/template';
import { CONTINUATION_MARK, fitText, type TextBox } from '../../../domain/text/fitText';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import type { FormHeader } from '../../exportForm';
import type { PageElement, PageLayout, TextStyle } from '../pageLayout';
import { TEXT_STYLES } from '../tables/styles';
import { createBodyRow, type Column, type Table } from '../tables/table';

const REMAINDER_COLUMNS: Column[] = [
  { heading: 'Field', weight: 1, style: TEXT_STYLES.rowHeading },
  { heading: `Text continued from the box marked “${CONTINUATION_MARK}”`, weight: 3.5 },
];

/** Collects what prints over the pages of one bundled form, starting with its prefill header. */
export class FormOverlay {
  readonly pages: PageLayout[];
  private readonly template: FormTemplate;
  private readonly remainders: { field: TemplateField; text: string }[] = [];

  constructor(template: FormTemplate, { incident, period }: FormHeader) {
    this.template = template;
    this.pages = Array.from({ length: template.pages }, (_, pageIndex) => ({
      template: { pdfAsset: template.pdfAsset, pageIndex },
      elements: [],
    }));
    for (const field of template.fields) {
      if (field.prefillKey) {
        this.addFieldText(field, getPrefillText(field.prefillKey, incident, period));
      }
    }
  }

  addElement(pageNumber: number, element: PageElement): void {
    this.pages[pageNumber - 1]!.elements.push(element);
  }

  /** Returns the part of `text` that does not fit. */
  addText(box: TextBox & PageRect, text: string, color: string = PAPER_COLORS.entry): string {
    const { fontSize, lines, remainder, continuationMark } = fitText(text, box, FONT_METRICS);
    const style: TextStyle = { fontWeight: 'regular', fontSize, color };
    for (const line of continuationMark ? [...lines, continuationMark] : lines) {
      this.addElement(box.page, { type: 'text', line, style });
    }
    return remainder;
  }

  /** Keeps the part of `text` that does not fit for `getRemainderTables`. */
  addFieldText(field: TemplateField, text: string, color?: string): void {
    const remainder = this.addText(field, text, color);
    const isRepeatedHeader = field.type === 'prefill' && field.page > 1;
    if (remainder && !isRepeatedHeader) {
      this.remainders.push({ field, text: remainder });
    }
  }

  /** Returns one table for each section that has a field with more text than its box holds. */
  getRemainderTables(): Table[] {
    return this.template.sections
      .map(section => ({
        title: section.title,
        columns: REMAINDER_COLUMNS,
        rows: this.remainders
          .filter(({ field }) => field.section === section.id)
          .map(({ field, text }) => createBodyRow(REMAINDER_COLUMNS, [getFieldName(field), text])),
      }))
      .filter(table => table.rows.length > 0);
  }
}
