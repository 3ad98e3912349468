import type { ReactElement } from 'react';
import type { Unit } from '../../domain/roster/units';
import { AppText, Button, Sheet } from '../ui';

interface Props {
  /** The name that is being added. */
  name: string;
  similarUnit: Unit;
  onAnswer: (isSameUnit: boolean) => void;
  onClose: () => void;
}

export default function SameUnitSheet(props: Props): ReactElement {
  const { name, similarUnit, onAnswer, onClose } = props;
  return (
    <Sheet title={`Is this ${similarUnit.name}?`} subtitle={`Adding ${name}`} onClose={onClose}>
      <AppText color="textSecondary">
        {`${similarUnit.name} is already on the roster. Mutual aid can bring a second unit of that name.`}
      </AppText>
      <Button label="Same unit" onPress={() => onAnswer(true)} />
      <Button label="Another unit" variant="secondary" onPress={() => onAnswer(false)} />
    </Sheet>
  );
}
