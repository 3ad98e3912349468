import { useState, type ReactElement } from 'react';
import { getRoundNumbers } from '../../../../domain/rollCall/parFields';
import { getRound, type Round } from '../../../../domain/rollCall/rounds';
import { getRollCallUnits } from '../../../../domain/rollCall/units';
import type { FieldValues } from '../../../../domain/worksheet';
import RollCallScrollView from '../RollCallScrollView';
import ClockCard from './ClockCard';
import EarlierRoundsCard from './EarlierRoundsCard';
import LatestRoundCard from './LatestRoundCard';
import RoundSheet from './RoundSheet';
import StartRoundBar from './StartRoundBar';
import UnitsCard from './UnitsCard';

interface Props {
  periodId: string;
  values: FieldValues;
}

/** The roll call between rounds. Until a unit is listed, adding one comes before the clock. */
export default function Overview({ periodId, values }: Props): ReactElement {
  const [shownRound, setShownRound] = useState<Round | null>(null);
  const units = getRollCallUnits(values);
  const [latestRound, ...earlierRounds] = getRoundNumbers(values)
    .map(roundNumber => getRound(values, roundNumber))
    .reverse();

  return (
    <>
      <RollCallScrollView>
        {latestRound && <LatestRoundCard round={latestRound} onOpen={setShownRound} />}
        {units.length > 0 && <ClockCard periodId={periodId} />}
        <UnitsCard periodId={periodId} units={units} />
        {units.length === 0 && <ClockCard periodId={periodId} />}
        {earlierRounds.length > 0 && (
          <EarlierRoundsCard rounds={earlierRounds} onOpen={setShownRound} />
        )}
      </RollCallScrollView>
      <StartRoundBar periodId={periodId} isDisabled={units.every(unit => unit.isReleased)} />
      {shownRound && <RoundSheet round={shownRound} onClose={() => setShownRound(null)} />}
    </>
  );
}
