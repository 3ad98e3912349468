import { memo, useState, type ReactElement } from 'react';
import { getCountPatch } from '../../../../domain/rollCall/roundPatches';
import type { RoundUnit } from '../../../../domain/rollCall/rounds';
import { getFullCrewPatch } from '../../../../domain/rollCall/unitPatches';
import UnitSheet from '../units/UnitSheet';
import { useUpdatePar } from '../useUpdatePar';
import AnswerMenu from './AnswerMenu';
import CrewSizeSheet from './CrewSizeSheet';
import RoundUnitRow from './RoundUnitRow';

/** Every prop is a primitive, so a tap renders only the row that it changed. */
interface Props extends RoundUnit {
  periodId: string;
  roundNumber: number;
}

export default memo(function RoundUnitItem({
  periodId,
  roundNumber,
  ...unit
}: Props): ReactElement {
  const updatePar = useUpdatePar(periodId);
  const [sheet, setSheet] = useState<'answer' | 'crewSize' | 'edit' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const editUnit = (): void => setSheet('edit');

  function saveCount(countedCount: number | null): void {
    updatePar(values => getCountPatch(values, roundNumber, unit.unitNumber, countedCount));
    closeSheet();
  }

  function saveFullCrew(crewCount: number): void {
    updatePar(values => getFullCrewPatch(values, roundNumber, unit.unitNumber, crewCount));
    closeSheet();
  }

  function handlePress(): void {
    if (unit.expectedCount === null) {
      setSheet('crewSize');
    } else if (unit.status === 'silent') {
      saveCount(unit.expectedCount);
    } else {
      setSheet('answer');
    }
  }

  return (
    <>
      <RoundUnitRow unit={unit} onPress={handlePress} onCountChange={saveCount} />
      {sheet === 'answer' && (
        <AnswerMenu unit={unit} onCountChange={saveCount} onEdit={editUnit} onClose={closeSheet} />
      )}
      {sheet === 'crewSize' && (
        <CrewSizeSheet
          unit={unit}
          onChoose={saveFullCrew}
          onClearAnswer={() => saveCount(null)}
          onEdit={editUnit}
          onClose={closeSheet}
        />
      )}
      {sheet === 'edit' && <UnitSheet periodId={periodId} unit={unit} onClose={closeSheet} />}
    </>
  );
});
