import type { ReactElement } from 'react';
import ChoiceGrid from '../ChoiceGrid';
import { Sheet } from '../ui';

/** The triggers that the form prints. */
const TRIGGERS = [
  'Interval',
  'Mayday or missing member',
  'Strategy change',
  'Evacuation',
  'Collapse, flashover or explosion',
  'Primary all clear',
  'Under control',
  'Command’s request',
] as const;

export type ParTrigger = (typeof TRIGGERS)[number];

interface Props {
  onChoose: (trigger: ParTrigger) => void;
  onClose: () => void;
}

export default function ParReasonSheet({ onChoose, onClose }: Props): ReactElement {
  return (
    <Sheet title="Reason for this PAR" onClose={onClose}>
      <ChoiceGrid choices={TRIGGERS} columnCount={2} onChoose={onChoose} />
    </Sheet>
  );
}
