import { getFieldName } from '../../../domain/fields/templateFields';
import type { PageRect } from '../../../domain/formModel/geometry';
import { PAPER_COLORS } from '../../../domain/formModel/paper';
import type { FormTemplate, TemplateField } from '../../../domain/formModel/template';
import { fitText, type TextBox } from '../../../domain/text/fitText';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import { getHeaderText, type ExportForm } from '../../exportForm';
import type { PageElement, PageLayout, TextStyle } from '../pageLayout';
import { createFullTextTable, type Table } from '../tables/table';

/** Collects what prints over the pages of one bundled form, starting with its prefill header. */
export class FormOverlay {
  readonly pages: PageLayout[];
  private readonly template: FormTemplate;
  private readonly overflows: { field: TemplateField; text: string }[] = [];

  constructor(template: FormTemplate, form: ExportForm) {
    this.template = template;
    this.pages = Array.from({ length: template.pages }, (_, pageIndex) => ({
      template: { pdfAsset: template.pdfAsset, pageIndex },
      elements: [],
    }));
    for (const field of template.fields) {
      if (field.prefillKey) {
        this.addFieldText(field, getHeaderText(form, field.prefillKey));
      }
    }
    for (const page of this.pages) {
      page.isEmpty = true;
    }
  }

  addElement(pageNumber: number, element: PageElement): void {
    const page = this.pages[pageNumber - 1]!;
    page.elements.push(element);
    page.isEmpty = false;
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

  /** Keeps a `text` that does not fit for `getOverflowTables`. */
  addFieldText(field: TemplateField, text: string, color?: string): void {
    const remainder = this.addText(field, text, color);
    const isRepeatedHeader = field.type === 'prefill' && field.page > 1;
    if (remainder && !isRepeatedHeader) {
      this.overflows.push({ field, text });
    }
  }

  /** Returns one table for each section that has a field with more text than its box holds. */
  getOverflowTables(): Table[] {
    return this.template.sections
      .map(section => {
        const overflows = this.overflows.filter(({ field }) => field.section === section.id);
        return createFullTextTable(
          section.title,
          overflows.map(({ field, text }) => [getFieldName(field), text]),
        );
      })
      .filter(table => table.rows.length > 0);
  }
}
