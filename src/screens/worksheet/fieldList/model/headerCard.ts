import { getPrefillText } from '../../../../domain/fields/prefill';
import type { IncidentInput, PeriodInput } from '../../../../domain/incident';
import type { PrefillKey } from '../../../../domain/template';
import type { ListCard } from './listItem';

/** Condenses the prefill that every page repeats into one card. */
export function createHeaderCard(incident: IncidentInput, period: PeriodInput): ListCard {
  const joinPrefill = (keys: PrefillKey[], separator: string): string =>
    keys
      .map(key => getPrefillText(key, incident, period))
      .filter(Boolean)
      .join(separator);

  const title = joinPrefill(['incidentName', 'incidentNumber'], ' · ');
  const range = joinPrefill(['opStart', 'opEnd'], ' – ');
  const prompt = period.completedBy ? `${range}\nCompleted by ${period.completedBy}` : range;
  return { sectionId: 'header', items: [{ kind: 'header', key: 'header', title, prompt }] };
}
