import type { Officer } from '../checklist';
import type { IncidentInput, PeriodInput } from '../incident';
import type { PrefillKey } from '../template';
import { formatDateTime } from '../timestamp';

/** Only a checklist's header names an `officer`. */
export function getPrefillText(
  prefillKey: PrefillKey,
  incident: IncidentInput,
  period: PeriodInput,
  officer?: Officer,
): string {
  switch (prefillKey) {
    case 'incidentName':
      return incident.name;
    case 'incidentNumber':
      return incident.number ?? '';
    case 'opStart':
      return formatDateTime(period.start);
    case 'opEnd':
      return formatDateTime(period.end);
    case 'completedBy':
      return period.completedBy ?? '';
    case 'officerName':
      return officer?.officerName ?? '';
    case 'homeAgency':
      return officer?.homeAgency ?? '';
  }
}
