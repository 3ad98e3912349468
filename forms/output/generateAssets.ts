import path from 'node:path';
import type { FormSummary } from '../../src/domain/formModel/template';
import { getFallbackWidths, getFontMetrics } from '../fonts';
import type { ChecklistDefinition, WorksheetDefinition } from '../schema';
import { compileForm, getPageAsset, type CompiledForm } from './compileForm';
import { renderPdf } from './renderPdf';

/** File contents, keyed by file name. */
export type Assets = Map<string, Uint8Array>;

function encodeJson(value: unknown): Uint8Array {
  return Buffer.from(`${JSON.stringify(value)}\n`);
}

function getSummary({ template }: CompiledForm): FormSummary {
  const { title, shortTitle, pages } = template;
  return { title, shortTitle, pages, taskCount: 'tasks' in template ? template.tasks.length : 0 };
}

export async function generateAssets(
  definitions: (WorksheetDefinition | ChecklistDefinition)[],
): Promise<Assets> {
  const forms = definitions.map(compileForm);
  const summaries = Object.fromEntries(forms.map(form => [form.formCode, getSummary(form)]));
  const assets: Assets = new Map([
    ['summaries.json', encodeJson(summaries)],
    ['characterWidths.json', encodeJson(Object.fromEntries(getFontMetrics('Regular')))],
    ['fallbackWidths.json', encodeJson(getFallbackWidths())],
  ]);
  for (const { formCode, template, pages } of forms) {
    assets.set(`${formCode}.json`, encodeJson(template));
    assets.set(path.basename(template.pdfAsset), await renderPdf(template.title, pages));
    for (const [index, page] of pages.entries()) {
      assets.set(
        path.basename(getPageAsset(formCode, index + 1)),
        await renderPdf(template.title, [page]),
      );
    }
  }
  return assets;
}
