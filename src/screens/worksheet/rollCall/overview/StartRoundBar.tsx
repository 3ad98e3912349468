import { useState, type ReactElement } from 'react';
import BottomBar from '../../../../components/ui/BottomBar';
import Button from '../../../../components/ui/Button';
import Sheet from '../../../../components/ui/Sheet';
import { showToast } from '../../../../components/ui/toast';
import { getRoundLimitError } from '../../../../domain/rollCall/rounds';
import { useAppDispatch, useAppSelector } from '../../../../redux/hooks';
import { selectParValues } from '../../../../redux/rollCall/selectors';
import { startRound } from '../../../../redux/rollCall/thunks';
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
  isDisabled: boolean;
}

export default function StartRoundBar({ periodId, isDisabled }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const limitError = useAppSelector(state => getRoundLimitError(selectParValues(state, periodId)));
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <BottomBar>
      <Button
        label="Start PAR"
        icon="radio"
        isDisabled={isDisabled}
        onPress={() => (limitError ? showToast(limitError, 'warning') : setIsChoosing(true))}
      />
      {isChoosing && (
        <Sheet title="Reason for this PAR" onClose={() => setIsChoosing(false)}>
          <ChoiceGrid
            choices={TRIGGERS}
            columnCount={2}
            onChoose={trigger => dispatch(startRound(periodId, trigger))}
          />
        </Sheet>
      )}
    </BottomBar>
  );
}
