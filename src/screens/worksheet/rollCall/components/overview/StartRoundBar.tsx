import { useState, type ReactElement } from 'react';
import ParReasonSheet from '../../../../../components/rollCall/ParReasonSheet';
import { BottomBar, Button, showToast } from '../../../../../components/ui';
import type { IncidentData } from '../../../../../domain/records/incidentData';
import { getRoundLimitError, getUnitsToCall } from '../../../../../domain/rollCall/roundEdits';
import { useAppDispatch } from '../../../../../redux/hooks';
import { callPar } from '../../../../../redux/rollCall/thunks';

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
        <ParReasonSheet
          onChoose={trigger => dispatch(callPar(periodId, trigger))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </BottomBar>
  );
}
