import type { Page } from '@playwright/test';
import { findPrintedField } from '../../src/domain/fields/templateFields';
import type { WorksheetCode } from '../../src/domain/formModel/template';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { createIncident, openApp, openWorksheet } from './app';
import { waitForFormPage } from './formPage';

export function getFieldCell(fieldId: string, templateCode: WorksheetCode = 'CW-F') {
  return findPrintedField(getWorksheetTemplate(templateCode), fieldId)!.cell;
}

/** Creates an incident and opens one of its worksheets in the Form view. */
export async function openCanvas(page: Page, templateCode: WorksheetCode = 'CW-F') {
  await openApp(page);
  await createIncident(page);
  await openWorksheet(page, templateCode);
  return waitForFormPage(page);
}
