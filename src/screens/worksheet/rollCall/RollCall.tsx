import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { findOpenRound, getRounds } from '../../../domain/rollCall/rounds';
import { useAppSelector } from '../../../redux/hooks';
import { selectDataOfPeriod } from '../../../redux/records/selectors';
import { useKeepScreenOn } from '../../../services/useKeepScreenOn';
import { commonStyles } from '../../../theme/commonStyles';
import Overview from './components/overview/Overview';
import RoundView from './components/round/RoundView';

interface Props {
  periodId: string;
}

/** Fills the body of the worksheet screen. The roster and an open round carry across periods. */
export default function RollCall({ periodId }: Props): ReactElement | null {
  const data = useAppSelector(state => selectDataOfPeriod(state, periodId));
  const [correctedRoundId, setCorrectedRoundId] = useState<string | null>(null);
  useKeepScreenOn();
  if (!data) {
    return null;
  }
  const round = findOpenRound(data) ?? getRounds(data).find(({ id }) => id === correctedRoundId);

  return (
    <View style={commonStyles.fill}>
      {round ? (
        <RoundView
          periodId={periodId}
          data={data}
          round={round}
          onEndCorrection={() => setCorrectedRoundId(null)}
        />
      ) : (
        <Overview periodId={periodId} data={data} onCorrectRound={setCorrectedRoundId} />
      )}
    </View>
  );
}
