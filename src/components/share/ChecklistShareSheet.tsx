import { useState, type ReactElement } from 'react';
import type { ChecklistRole } from '../../domain/formModel/template';
import { exportChecklist, exportLogText } from '../../redux/share/thunks';
import CheckboxRow from '../CheckboxRow';
import ShareOptionsSheet, { type ShareOption } from './ShareOptionsSheet';

interface Props {
  periodId: string;
  checklistRole: ChecklistRole;
  onClose: () => void;
}

export default function ChecklistShareSheet(props: Props): ReactElement {
  const { periodId, checklistRole, onClose } = props;
  const [includesCommandEvents, setIncludesCommandEvents] = useState(false);
  const options: ShareOption[] = [
    {
      label: 'Checklist PDF',
      description: 'The form with checks, times and notes',
      icon: 'clipboard',
      thunk: exportChecklist(periodId, checklistRole, 'checklist'),
    },
    {
      label: '214 log (text)',
      description: 'One line per entry, to paste or import',
      icon: 'textFile',
      thunk: exportLogText(periodId, checklistRole, { includesCommandEvents }),
    },
    {
      label: 'ICS 214 (PDF)',
      description: 'The activity log, ready to sign and file',
      icon: 'document',
      thunk: exportChecklist(periodId, checklistRole, 'ics214', { includesCommandEvents }),
    },
  ];
  return (
    <ShareOptionsSheet title="Share checklist" options={options} onClose={onClose}>
      {checklistRole === 'IC' && (
        <CheckboxRow
          hasDivider
          title="Include command events"
          subtitle="Adds moves, PARs, Maydays, strategy and benchmarks to the 214"
          isChecked={includesCommandEvents}
          onPress={() => setIncludesCommandEvents(!includesCommandEvents)}
        />
      )}
    </ShareOptionsSheet>
  );
}
