import type { PrefillKey } from '../../../domain/formModel/template';
import { getFormTemplate } from '../../../templates/catalog';
import { getHeaderText, type ExportForm } from '../../exportForm';
import type { PageLayout } from '../pageLayout';
import type { Table } from '../tables/table';
import { createRow, type Cell } from '../tables/tableRow';
import { layoutReport } from './reportPages';

/** Returns the pages that follow a form, under the form's code and header; none without tables. */
export function layoutAttachment(form: ExportForm, name: string, tables: Table[]): PageLayout[] {
  if (tables.length === 0) {
    return [];
  }
  const createCell = (label: string, prefillKey: PrefillKey, weight: number): Cell => ({
    label,
    text: getHeaderText(form, prefillKey),
    weight,
  });
  const headerRows = [
    createRow('shaded', [
      createCell('Incident name', 'incidentName', 2),
      createCell('Incident number', 'incidentNumber', 1),
    ]),
    createRow('shaded', [
      createCell('Operational period start', 'opStart', 1),
      createCell('Operational period end', 'opEnd', 1),
      createCell('Completed by', 'completedBy', 1),
    ]),
  ];
  if (form.kind !== 'worksheet') {
    headerRows.push(
      createRow('shaded', [
        createCell('Officer', 'officerName', 1),
        createCell('Home agency', 'homeAgency', 2),
      ]),
    );
  }
  const { shortTitle, notice } = getFormTemplate(form.code);
  return layoutReport({
    badge: form.code,
    title: `${name}: ${shortTitle}`,
    notice,
    getHeaderRows: () => headerRows,
    tables,
  });
}
