import type { ReactElement } from 'react';
import AppText from '../../../../components/ui/AppText';
import Button from '../../../../components/ui/Button';
import Sheet from '../../../../components/ui/Sheet';
import type { RoundUnit } from '../../../../domain/rollCall/rounds';
import ChoiceGrid from '../ChoiceGrid';

const CREW_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

interface Props {
  unit: RoundUnit;
  onChoose: (crewCount: number) => void;
  onClearAnswer: () => void;
  onEdit: () => void;
  onClose: () => void;
}

/** A unit cannot be accounted for until the size of its full crew is known. */
export default function CrewSizeSheet(props: Props): ReactElement {
  const { unit, onChoose, onClearAnswer, onEdit, onClose } = props;
  const isSilent = unit.status === 'silent';
  return (
    <Sheet title={unit.name} onClose={onClose}>
      <AppText color="textSecondary">
        {isSilent
          ? 'No crew size is listed. If the whole crew is accounted for, tap how many they are.'
          : 'No crew size is listed. Tap how many the whole crew should be.'}
      </AppText>
      <ChoiceGrid choices={CREW_COUNTS} columnCount={4} onChoose={onChoose} />
      <Button label="Enter crew size" variant="secondary" isCompact onPress={onEdit} />
      {!isSilent && (
        <Button
          label="Mark as not answered"
          variant="secondary"
          isCompact
          onPress={onClearAnswer}
        />
      )}
    </Sheet>
  );
}
