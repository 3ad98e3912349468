import type { ReactElement } from 'react';
import { ConfirmDialog, showToast } from '../../../components/ui';
import { useParControls, type BoardProps } from '../../../components/useBoardEdits';

const MESSAGES = {
  'Strategy change': 'The strategy is now defensive. Confirm that every member is accounted for.',
  Evacuation: 'An evacuation is ordered. Confirm that every member is accounted for.',
};

interface Props extends BoardProps {
  trigger: keyof typeof MESSAGES;
  onClose: () => void;
}

export default function ParOfferDialog({ trigger, onClose, ...board }: Props): ReactElement {
  const { hasOpenRound, startError, startPar } = useParControls(board);
  const openRoundNote = ' A PAR is still open: finish it, then start another.';
  return (
    <ConfirmDialog
      title="Call a PAR?"
      message={MESSAGES[trigger] + (hasOpenRound ? openRoundNote : '')}
      tone="warning"
      cancelLabel="Not now"
      confirmLabel={hasOpenRound ? 'Open PAR' : 'Start PAR'}
      onConfirm={() => (startError ? showToast(startError, 'warning') : startPar(trigger))}
      onClose={onClose}
    />
  );
}
