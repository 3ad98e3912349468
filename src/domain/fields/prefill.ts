import type { IncidentInput, PeriodInput } from '../incident';
import type { PrefillKey } from '../template';
import { formatDateTime } from '../timestamp';

export function getPrefillText(
  prefillKey: PrefillKey,
  incident: IncidentInput,
  period: PeriodInput,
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
  }
}
