import { findField } from '../fields/fieldLookup';
import { getFieldName } from '../fields/fieldName';
import { getInputText } from '../fields/input';
import type { PeriodRecord } from '../periodContent';
import type { Field, WorksheetTemplate } from '../template';
import { createDocument, type SearchDocument } from './searchDocument';

type FieldSource = Pick<SearchDocument, 'location' | 'target'>;

/** Every period repeats the same fields, so their documents share one name and one target. */
const sourcesByField = new WeakMap<Field, FieldSource>();

function getFieldSource(template: WorksheetTemplate, field: Field): FieldSource {
  let source = sourcesByField.get(field);
  if (!source) {
    source = {
      location: `${template.code} · ${getFieldName(field)}`,
      target: { templateCode: template.code, targetFieldId: field.id },
    };
    sourcesByField.set(field, source);
  }
  return source;
}

/** Indexes each value as the worksheet shows it, so a stored timestamp is only its time. */
export function getValueDocuments(
  template: WorksheetTemplate,
  { period, content }: PeriodRecord,
): SearchDocument[] {
  const values = content.worksheets[template.code]?.values ?? {};
  const documents: SearchDocument[] = [];
  for (const fieldId of Object.keys(values)) {
    const field = findField(template, fieldId);
    const text = field && !field.formula && getInputText(field, values[fieldId]);
    if (text) {
      const { location, target } = getFieldSource(template, field);
      documents.push(createDocument(text, location, target, period));
    }
  }
  return documents;
}
