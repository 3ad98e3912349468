import { getLogLines } from '../../domain/activityLog/logLines';
import type { PeriodContent } from '../../domain/periodContent';
import { formatCount } from '../../domain/plural';
import { CHECKLIST_ROLES, WORKSHEET_CODES, type FormCode } from '../../domain/template';
import { getFormSummary } from '../../templates/formSummaries';

function describeForms(formCodes: FormCode[], noun: string): string[] {
  const titles = formCodes.map(formCode => getFormSummary(formCode).shortTitle);
  return titles.length > 0 ? [`${formatCount(titles.length, noun)} (${titles.join(', ')})`] : [];
}

/** Names the forms that have entries, for the confirmation before a period is deleted. */
export function describePeriodContent({ worksheets, checklists }: PeriodContent): string {
  const worksheetCodes = WORKSHEET_CODES.filter(code => worksheets[code]?.status === 'inProgress');
  const roles = CHECKLIST_ROLES.filter(role => getLogLines(checklists[role]?.log ?? []).length > 0);
  const parts = [
    ...describeForms(worksheetCodes, 'worksheet'),
    ...describeForms(roles, 'checklist'),
  ];
  return parts.length > 0
    ? `Its entries in ${parts.join(' and ')} will be deleted.`
    : 'Its worksheets and checklists are empty.';
}
