import type {
  ChecklistTemplate,
  FormCode,
  FormTemplate,
  WorksheetTemplate,
} from '../../src/domain/formModel/template';
import type { PageElement } from '../layout/elements';
import { HEADER_SECTION } from '../layout/pageFrame';
import { layoutPages } from '../layout/pages';
import type { ChecklistDefinition, FormDefinition, WorksheetDefinition } from '../schema';
import { validateTemplate } from './validateTemplate';

export interface CompiledForm {
  formCode: FormCode;
  template: WorksheetTemplate | ChecklistTemplate;
  pages: PageElement[][];
}

type NumberedElement = PageElement & { page: number };

export function getPageAsset(formCode: FormCode, pageNumber: number): string {
  return `forms/${formCode}-${pageNumber}.pdf`;
}

function collectFormTemplate(
  form: FormDefinition,
  formCode: FormCode,
  elements: NumberedElement[],
): FormTemplate {
  const sections = elements
    .filter(element => element.kind === 'section')
    .map(({ section, page }) => ({ ...section, page }));
  return {
    title: form.title,
    shortTitle: form.shortTitle,
    notice: form.notice,
    pdfAsset: `forms/${formCode}.pdf`,
    pageAssets: form.pages.map((_, index) => getPageAsset(formCode, index + 1)),
    pages: form.pages.length,
    sections: [HEADER_SECTION, ...sections],
    fields: elements
      .filter(element => element.kind === 'field')
      .map(({ field, page }, order) => ({ ...field, page, order, templateCode: formCode })),
  };
}

function collectTables(elements: NumberedElement[]): WorksheetTemplate['tables'] {
  return elements
    .filter(element => element.kind === 'table')
    .map(({ table, overflowNote, page }) => ({
      ...table,
      overflowNote: { ...overflowNote, page },
    }));
}

function collectTasks(elements: NumberedElement[]): ChecklistTemplate['tasks'] {
  return elements
    .filter(element => element.kind === 'task')
    .map(({ task, page }, order) => ({ ...task, page, order }));
}

/** Lays `form` out once. Throws when the layout or the resulting template is invalid. */
export function compileForm(form: WorksheetDefinition | ChecklistDefinition): CompiledForm {
  const formCode = 'code' in form ? form.code : form.role;
  const pages = layoutPages(form, formCode);
  const elements = pages.flatMap((page, index) =>
    page.map(element => ({ ...element, page: index + 1 })),
  );
  const formTemplate = collectFormTemplate(form, formCode, elements);
  const template =
    'code' in form
      ? { code: form.code, ...formTemplate, tables: collectTables(elements) }
      : { role: form.role, ...formTemplate, tasks: collectTasks(elements) };
  validateTemplate(template);
  return { formCode, template, pages };
}
