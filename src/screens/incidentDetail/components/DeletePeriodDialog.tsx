import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../../components/ui';
import { getLogLines } from '../../../domain/activityLog/logLines';
import type { ChecklistRun } from '../../../domain/formModel/checklist';
import {
  CHECKLIST_ROLES,
  WORKSHEET_CODES,
  type FormCode,
} from '../../../domain/formModel/template';
import type { OperationalPeriod } from '../../../domain/incident/incident';
import { RETENTION_DAY_COUNT } from '../../../domain/incident/retention';
import { createEdit } from '../../../domain/records/edit';
import type { IncidentData } from '../../../domain/records/incidentData';
import type { PeriodContent } from '../../../domain/records/periodContent';
import { removePeriodRecords } from '../../../domain/records/periodRemoval';
import { formatCount } from '../../../domain/text/counts';
import { getCurrentTimestamp } from '../../../domain/time/timestamp';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { deletePeriod } from '../../../redux/incidents/thunks';
import { selectPeriodContent } from '../../../redux/worksheets/selectors';
import { selectDataOfPeriod } from '../../../redux/records/selectors';
import { getFormSummary } from '../../../templates/catalog';

interface Props {
  currentPeriod: OperationalPeriod;
  onClose: () => void;
}

function hasRunEntries(run: ChecklistRun | undefined): boolean {
  return Boolean(run && (run.officerName || run.homeAgency || getLogLines(run.log).length > 0));
}

function describeForms(formCodes: FormCode[], noun: string): string[] {
  const titles = formCodes.map(formCode => getFormSummary(formCode).shortTitle);
  return titles.length > 0 ? [`${formatCount(titles.length, noun)} (${titles.join(', ')})`] : [];
}

/** Names the forms that have entries. */
function describePeriodContent({ worksheets, checklists }: PeriodContent): string {
  const worksheetCodes = WORKSHEET_CODES.filter(code => worksheets[code]?.status === 'inProgress');
  const roles = CHECKLIST_ROLES.filter(role => hasRunEntries(checklists[role]));
  const parts = [
    ...describeForms(worksheetCodes, 'worksheet'),
    ...describeForms(roles, 'checklist'),
  ];
  return parts.length > 0
    ? `Its entries in ${parts.join(' and ')} will be deleted.`
    : 'Its worksheets and checklists are empty.';
}

/** Blank when the deletion would move nothing. */
function describeMovedRecords(data: IncidentData, periodId: string): string {
  const trialEdit = createEdit(data, getCurrentTimestamp());
  removePeriodRecords(trialEdit, periodId);
  return trialEdit.changedRecords.size > 0
    ? `Its units on scene, divisions, open assignments, PAR clock and open alerts move to OP ${trialEdit.data.periods.at(-1)?.index}.`
    : '';
}

export default function DeletePeriodDialog({ currentPeriod, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  // Another period becomes `currentPeriod` just before the dialog closes.
  const [period] = useState(currentPeriod);
  const content = useAppSelector(state => selectPeriodContent(state, period.id));
  const data = useAppSelector(state => selectDataOfPeriod(state, period.id));
  const [movedText] = useState(() => data && describeMovedRecords(data, period.id));
  const contentText = content
    ? describePeriodContent(content)
    : 'All its worksheets, sketches and checklists will be deleted.';
  return (
    <ConfirmDialog
      title={`Delete OP ${period.index}?`}
      message={[
        contentText,
        movedText,
        'Other periods keep their numbers.',
        `You can restore it from Recently deleted for ${RETENTION_DAY_COUNT} days.`,
      ]
        .filter(Boolean)
        .join(' ')}
      confirmLabel="Delete"
      failureMessage={`Could not delete OP ${period.index}. Try again.`}
      onConfirm={() => dispatch(deletePeriod(period.id))}
      onClose={onClose}
    />
  );
}
