import type { FormCode } from '../domain/formModel/template';
import { getIncidentExportsDirectory } from '../domain/incident/cachePaths';
import type { Incident } from '../domain/incident/incident';
import { foldText } from '../domain/text/foldText';
import { formatDate } from '../domain/time/timestamp';
import { getFormSummary } from '../templates/catalog';
import type { ChecklistForm, ExportForm, FormHeader } from './exportForm';
import type { IncidentPackage } from './incidentPackage';
import type { TimelineExport } from './timelineExport';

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

export function getPackageFileName({ incident, periods }: IncidentPackage): string {
  return `${getIncidentPrefix({ incident, period: periods[0]! })}_package.pdf`;
}

export function getTimelineFileName(
  { incident, periods }: TimelineExport,
  extension: string,
): string {
  return `${getIncidentPrefix({ incident, period: periods[0]! })}_timeline.${extension}`;
}

export function getFormFileName(form: ExportForm): string {
  return `${getPeriodPrefix(form)}_${form.code}_${PDF_SUFFIXES[form.kind]}.pdf`;
}

export function getLogTextFileName(form: ChecklistForm): string {
  return `${getPeriodPrefix(form)}_${form.code}_214-log.txt`;
}

export function getNewsReleaseFileName(
  header: FormHeader,
  isDraft: boolean,
  extension: string,
): string {
  return `${getPeriodPrefix(header)}_news-release${isDraft ? '-draft' : ''}.${extension}`;
}

export function getBriefingFileName(header: FormHeader): string {
  return `${getPeriodPrefix(header)}_briefing.pdf`;
}

export function getBlankFileName(formCode: FormCode): string {
  const titlePart = toFileNamePart(getFormSummary(formCode).shortTitle.toLowerCase());
  return `${formCode}_${titlePart}_blank.pdf`;
}

function getPeriodPrefix(header: FormHeader): string {
  return `${getIncidentPrefix(header)}_OP${header.period.index}`;
}

/**
 * `period` is the first one in the file. Its start date identifies an incident that has neither a
 * number nor a Latin letter in its name.
 */
export function getIncidentPrefix({ incident, period }: FormHeader): string {
  const namePart = toFileNamePart(incident.name.toLowerCase());
  const datePart = /[a-z]/.test(namePart) ? '' : formatDate(period.start);
  const idPart = toFileNamePart(incident.number ?? '') || datePart;
  return [namePart || 'incident', idPart].filter(Boolean).join('_');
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
