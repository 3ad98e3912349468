import type { Officer } from '../formModel/checklist';
import type { PrefillKey } from '../formModel/template';
import type { IncidentInput, PeriodInput } from '../incident/incident';
import { formatDateTime } from '../time/timestamp';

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
