import { formatBoardTime, getStampSections } from '../../domain/board/benchmarks';
import { getDisplayText } from '../../domain/fields/displayText';
import { getUsedRowNumbers } from '../../domain/fields/tableRows';
import { getTableRowFields } from '../../domain/fields/templateFields';
import type { Field, WorksheetCode } from '../../domain/formModel/template';
import { hasValue } from '../../domain/formModel/worksheet';
import { COMMAND_WORKSHEET_CODES } from '../../domain/records/collections';
import { parseTimestamp } from '../../domain/time/timestamp';
import { groupItems } from '../../domain/utils/arrays';
import { getWorksheetTemplate } from '../../templates/catalog';
import type { WorksheetForm } from '../exportForm';
import type { IncidentPackage } from '../incidentPackage';

/** A field, a group of check boxes or a table row. */
export interface Fact {
  label: string;
  text: string;
  /** "OP 2". Absent for a fact of the latest period. */
  periodLabel?: string;
}

/** For each worksheet, the id prefixes of its fields in print order: a section, table or field. */
export type FactSources = Partial<Record<WorksheetCode, string[]>>;

/** Replaces labels that are ambiguous outside their section. Keyed by field, group or row id. */
const LABELS: Record<string, string> = {
  'organization.incidentCommander': 'Incident Commander',
  'people.public': 'Public affected',
  'people.responders': 'Responders affected',
  'threat.status': 'Threat status',
  'threat.statusAsOf': 'Status as of',
  'casualties.located': 'Casualties located',
  'casualties.transported': 'Casualties transported',
  'patients.first': 'Patients, first count',
  'patients.current': 'Patients, current count',
  'patients.transported': 'Patients transported',
  'patients.released': 'Patients released',
  'patients.onScene': 'Patients on scene',
  'entryPlan.objectives': 'Entry objectives',
  'hazards.present': 'Hazards present',
  'message.text': 'Safety message',
  'decision.selectedType': 'Complexity',
};

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns the latest period's worksheet first. */
export function getWorksheetForms({ forms }: IncidentPackage): WorksheetForm[] {
  return forms
    .filter(form => form.kind === 'worksheet')
    .sort((first, second) => second.period.index - first.period.index);
}

/** Reads each id prefix from the latest period that has a value under it. */
export function readFacts(incidentPackage: IncidentPackage, sources: FactSources): Fact[] {
  const forms = getWorksheetForms(incidentPackage);
  const facts = Object.entries(sources).flatMap(([code, idPrefixes]) =>
    idPrefixes.flatMap(idPrefix => {
      const form = forms.find(
        item => item.code === code && hasAnyValue(item, getFields(item, idPrefix)),
      );
      return form ? readFormFacts(incidentPackage, form, getFields(form, idPrefix)) : [];
    }),
  );
  // Two worksheets can hold the same fact, such as the command post.
  const groups = groupItems(facts, fact => `${fact.label}/${fact.text}`);
  return Array.from(groups.values(), equalFacts => equalFacts[0]!);
}

/** A benchmark is stamped once for the incident, so each comes from the period that has it. */
export function readBenchmarks(incidentPackage: IncidentPackage): Fact[] {
  return COMMAND_WORKSHEET_CODES.flatMap(code => {
    const forms = getWorksheetForms(incidentPackage).filter(form => form.code === code);
    const fields = forms.length > 0 ? getStampSections(getWorksheetTemplate(code))[0]!.fields : [];
    const stampedTexts: string[] = [];
    const pendingLabels: string[] = [];
    for (const field of fields) {
      const form = forms.find(item => hasAnyValue(item, [field]));
      if (form) {
        stampedTexts.push(`${field.label} ${getFieldText(incidentPackage, form, field)}`);
      } else if (field.section === 'benchmarks') {
        pendingLabels.push(field.label);
      }
    }
    return [
      { label: 'Benchmarks reached', text: joinDetails(stampedTexts) },
      { label: 'Benchmarks not recorded', text: joinDetails(pendingLabels) },
    ].filter(fact => fact.text);
  });
}

function getFields({ code, values }: WorksheetForm, idPrefix: string): Field[] {
  const template = getWorksheetTemplate(code);
  return template.tables.some(table => table.id === idPrefix)
    ? getUsedRowNumbers(idPrefix, values).flatMap(rowNumber =>
        getTableRowFields(template, idPrefix, rowNumber),
      )
    : template.fields.filter(field => `${field.id}.`.startsWith(`${idPrefix}.`));
}

function hasAnyValue({ values }: WorksheetForm, fields: Field[]): boolean {
  return fields.some(field => hasValue(values[field.id]));
}

/** A checked box gives its label. A time has its date unless the latest period implies it. */
function getFieldText({ periods }: IncidentPackage, form: WorksheetForm, field: Field): string {
  const { code, values, periodContext } = form;
  if (values[field.id] === true) {
    return field.label;
  }
  const time = field.format === 'time' && parseTimestamp(values[field.id]);
  return time
    ? formatBoardTime({ periods }, time)
    : getDisplayText(getWorksheetTemplate(code), field, values, periodContext).trim();
}

function readFormFacts(
  incidentPackage: IncidentPackage,
  form: WorksheetForm,
  fields: Field[],
): Fact[] {
  const isLatestPeriod = form.period.id === incidentPackage.periods.at(-1)!.id;
  const filledFields = fields
    .map(field => ({ ...field, text: getFieldText(incidentPackage, form, field) }))
    .filter(field => field.text);
  const groups = groupItems(filledFields, field => (field.row ?? field.choiceGroup ?? field).id);
  const firstColumnLabel = fields[0]?.row?.tableId && fields[0].label;

  return Array.from(groups, ([groupId, groupFields]) => {
    const { row, choiceGroup, label } = groupFields[0]!;
    const texts = groupFields.map(field => {
      const isLabeled = row && field.type !== 'checkbox' && field.label !== firstColumnLabel;
      return isLabeled ? `${field.label}: ${field.text}` : field.text;
    });
    return {
      label: LABELS[groupId] ?? (row ?? choiceGroup)?.label ?? label,
      periodLabel: isLatestPeriod ? undefined : `OP ${form.period.index}`,
      text: joinDetails(texts),
    };
  });
}
