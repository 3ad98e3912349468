import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import TouchBlocker from '../../../components/ui/TouchBlocker';
import { getOpenRoundNumber } from '../../../domain/rollCall/parFields';
import { getFinishRoundPatch } from '../../../domain/rollCall/roundPatches';
import { getRound } from '../../../domain/rollCall/rounds';
import { useAppSelector } from '../../../redux/hooks';
import { selectParValues } from '../../../redux/rollCall/selectors';
import { commonStyles } from '../../../theme/commonStyles';
import Overview from './overview/Overview';
import RoundView from './round/RoundView';
import { useUpdatePar } from './useUpdatePar';

interface Props {
  periodId: string;
}

/** A view over the PAR worksheet's own fields. It fills the body of the worksheet screen. */
export default function RollCall({ periodId }: Props): ReactElement {
  const updatePar = useUpdatePar(periodId);
  const parValues = useAppSelector(state => selectParValues(state, periodId));
  const openRoundNumber = getOpenRoundNumber(parValues);
  // The last confirmation completes a round. It stays on screen until Done, for corrections.
  const [shownRoundNumber, setShownRoundNumber] = useState(openRoundNumber);
  if (openRoundNumber !== null && openRoundNumber !== shownRoundNumber) {
    setShownRoundNumber(openRoundNumber);
  }

  function finishRound(roundNumber: number): void {
    updatePar(values => getFinishRoundPatch(values, roundNumber));
    setShownRoundNumber(null);
  }

  return (
    <View style={commonStyles.fill}>
      {shownRoundNumber === null ? (
        <Overview periodId={periodId} values={parValues} />
      ) : (
        <RoundView
          periodId={periodId}
          round={getRound(parValues, shownRoundNumber)}
          onFinish={() => finishRound(shownRoundNumber)}
        />
      )}
      <TouchBlocker key={shownRoundNumber} />
    </View>
  );
}
