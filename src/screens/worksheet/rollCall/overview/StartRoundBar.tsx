import { useState, type ReactElement } from 'react';
import { BottomBar, Button, Sheet, showToast } from '../../../../components/ui';
import type { IncidentData } from '../../../../domain/records/incidentData';
import { getRoundLimitError, getUnitsToCall } from '../../../../domain/rollCall/roundEdits';
import { useAppDispatch } from '../../../../redux/hooks';
import { callPar } from '../../../../redux/rollCall/thunks';
import ChoiceGrid from '../ChoiceGrid';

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
];

interface Props {
  periodId: string;
  data: IncidentData;
}

export default function StartRoundBar({ periodId, data }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  const limitError = getRoundLimitError(data, periodId);

  return (
    <BottomBar>
      <Button
        label="Start PAR"
        icon="radio"
        isDisabled={getUnitsToCall(data).length === 0}
        onPress={() => (limitError ? showToast(limitError, 'warning') : setIsChoosing(true))}
      />
      {isChoosing && (
        <Sheet title="Reason for this PAR" onClose={() => setIsChoosing(false)}>
          <ChoiceGrid
            choices={TRIGGERS}
            columnCount={2}
            onChoose={trigger => dispatch(callPar(periodId, trigger))}
          />
        </Sheet>
      )}
    </BottomBar>
  );
}
