import type { ReactElement } from 'react';
import type { WorksheetCode } from '../../domain/template';
import { exportBlankForm, exportWorksheet } from '../../redux/share/thunks';
import ShareOptionsSheet, { type ShareOption } from './ShareOptionsSheet';

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  onClose: () => void;
}

export default function WorksheetShareSheet(props: Props): ReactElement {
  const { periodId, templateCode, onClose } = props;
  const options: ShareOption[] = [
    {
      label: 'Completed PDF',
      description: 'With everything entered in this OP',
      icon: 'document',
      thunk: exportWorksheet(periodId, templateCode),
    },
    {
      label: 'Blank PDF',
      description: 'An empty form to print',
      icon: 'printer',
      thunk: exportBlankForm(templateCode),
    },
  ];
  return <ShareOptionsSheet title="Share worksheet" options={options} onClose={onClose} />;
}
