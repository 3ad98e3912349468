import { getIncidentExportsDirectory } from '../domain/cachePaths';
import type { Incident, IncidentInput } from '../domain/incident';
import { foldText } from '../domain/search/foldText';
import type { FormCode } from '../domain/template';
import { getFormSummary } from '../templates/formSummaries';
import type { ChecklistForm, ExportForm } from './exportForm';

const MAX_PART_LENGTH = 60;

const PDF_SUFFIXES: Record<ExportForm['kind'], string> = {
  worksheet: 'worksheet',
  checklist: 'checklist',
  activityLog: 'activity-log',
  ics214: 'ics-214',
};

/** The cache path under which a file is deleted together with its incident. */
export function getExportPath(incident: Incident, fileName: string): string {
  return `${getIncidentExportsDirectory(incident.id)}/${fileName}`;
}

export function getPackageFileName(incident: IncidentInput): string {
  return `${getIncidentPrefix(incident)}_package.pdf`;
}

export function getFormFileName(form: ExportForm): string {
  return `${getFormPrefix(form)}_${PDF_SUFFIXES[form.kind]}.pdf`;
}

export function getLogTextFileName(form: ChecklistForm): string {
  return `${getFormPrefix(form)}_214-log.txt`;
}

export function getBlankFileName(formCode: FormCode): string {
  const titlePart = toFileNamePart(getFormSummary(formCode).shortTitle.toLowerCase());
  return `${formCode}_${titlePart}_blank.pdf`;
}

function getFormPrefix({ incident, period, code }: ExportForm): string {
  return `${getIncidentPrefix(incident)}_OP${period.index}_${code}`;
}

function getIncidentPrefix({ name, number }: IncidentInput): string {
  const namePart = toFileNamePart(name.toLowerCase()) || 'incident';
  const numberPart = toFileNamePart(number ?? '');
  return numberPart ? `${namePart}_${numberPart}` : namePart;
}

/** Leaves ASCII letters, digits and hyphens, because the share sheet parses the path as a URL. */
function toFileNamePart(text: string): string {
  return text
    .replace(/[^ -~]+/g, foldText)
    .replace(/'/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_PART_LENGTH)
    .replace(/^-|-$/g, '');
}
