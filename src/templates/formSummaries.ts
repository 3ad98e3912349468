import summaries from '../assets/forms/summaries.json';
import type { FormCode, FormSummary } from '../domain/template';

export function getFormSummary(formCode: FormCode): FormSummary {
  return summaries[formCode];
}
