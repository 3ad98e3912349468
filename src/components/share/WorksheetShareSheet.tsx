import { useState, type ReactElement } from 'react';
import type { WorksheetCode } from '../../domain/formModel/template';
import { exportBlankForm, exportWorksheet } from '../../redux/share/thunks';
import NewsReleaseSheet from './NewsReleaseSheet';
import ShareOptionsSheet, { type ShareOption } from './ShareOptionsSheet';

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  onClose: () => void;
}

export default function WorksheetShareSheet(props: Props): ReactElement {
  const { periodId, templateCode, onClose } = props;
  const [isReleaseOpen, setIsReleaseOpen] = useState(false);
  if (isReleaseOpen) {
    return <NewsReleaseSheet periodId={periodId} onClose={onClose} />;
  }

  const releaseOption: ShareOption = {
    label: 'News release',
    description: 'Public fields only, shown before you send it',
    icon: 'megaphone',
    onPress: () => setIsReleaseOpen(true),
  };
  const options: ShareOption[] = [
    ...(templateCode === 'CS-P' ? [releaseOption] : []),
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
