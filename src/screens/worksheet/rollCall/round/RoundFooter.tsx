import { useState, type ReactElement } from 'react';
import AppText from '../../../../components/ui/AppText';
import Banner from '../../../../components/ui/Banner';
import Button from '../../../../components/ui/Button';
import Sheet from '../../../../components/ui/Sheet';
import type { Round } from '../../../../domain/rollCall/rounds';
import { useAppSelector } from '../../../../redux/hooks';
import { selectRollCallUnits } from '../../../../redux/rollCall/selectors';
import AddUnitButtons from '../units/AddUnitButtons';
import UnitList from '../units/UnitList';

interface Props {
  periodId: string;
  round: Round;
}

export default function RoundFooter({ periodId, round }: Props): ReactElement {
  const [isListShown, setIsListShown] = useState(false);
  const units = useAppSelector(state => selectRollCallUnits(state, periodId));
  const calledUnitNumbers = new Set(round.units.map(unit => unit.unitNumber));
  const lateUnits = units.filter(
    unit => !unit.isReleased && !calledUnitNumbers.has(unit.unitNumber),
  );

  return (
    <>
      {lateUnits.length > 0 && (
        <Banner
          tone="accent"
          icon="info"
          title="Listed for the next PAR"
          message={lateUnits.map(unit => unit.name).join(', ')}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        Use − and + for a count other than the full crew. To change an answer, tap the unit again.
      </AppText>
      <AddUnitButtons periodId={periodId} />
      <Button
        label="Edit or release a unit"
        variant="plain"
        isCompact
        onPress={() => setIsListShown(true)}
      />
      {isListShown && (
        <Sheet title="Units" onClose={() => setIsListShown(false)}>
          <UnitList periodId={periodId} />
        </Sheet>
      )}
    </>
  );
}
