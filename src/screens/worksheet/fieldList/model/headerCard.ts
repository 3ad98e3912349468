import type { IncidentInput, PeriodInput } from '../../../../domain/incident';
import { formatDateTime } from '../../../../domain/timestamp';
import type { ListCard } from './listItem';

/** Condenses the prefill that every page repeats into one card. */
export function createHeaderCard(incident: IncidentInput, period: PeriodInput): ListCard {
  const title = incident.name;
  const prompt = [
    incident.number && `Incident number ${incident.number}`,
    `${formatDateTime(period.start)} – ${formatDateTime(period.end)}`,
    period.completedBy && `Completed by ${period.completedBy}`,
  ]
    .filter(Boolean)
    .join('\n');
  return { sectionId: 'header', items: [{ kind: 'header', key: 'header', title, prompt }] };
}
