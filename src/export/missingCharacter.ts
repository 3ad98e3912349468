import { hasMissingGlyph } from '../domain/text/printableText';
import { FONT_METRICS } from '../templates/fontMetrics';
import { getFormLogLines, type ExportForm } from './exportForm';
import type { IncidentPackage } from './incidentPackage';

/** Returns the first entered character that prints as its code point, because Lato lacks it. */
export function findMissingCharacter(content: IncidentPackage): string | undefined {
  const { incident, periods, forms } = content;
  const isUnprintable = (value: unknown): value is string =>
    typeof value === 'string' && hasMissingGlyph(value, FONT_METRICS);

  const unprintableText = [
    incident.name,
    incident.number,
    ...periods.map(period => period.completedBy),
    ...forms.flatMap(getEnteredValues),
  ].find(isUnprintable);
  return Array.from(unprintableText?.normalize() ?? '').find(isUnprintable);
}

function getEnteredValues(form: ExportForm): unknown[] {
  if (form.kind === 'worksheet') {
    return Object.values(form.values);
  }
  const logTexts = getFormLogLines(form).map(line => line.text);
  return [form.run?.officerName, form.run?.homeAgency, ...logTexts];
}
