import type { ReactElement } from 'react';
import AppText from '../../../../components/ui/AppText';
import Button from '../../../../components/ui/Button';

interface Props {
  isReleased: boolean;
  onToggleReleased: () => void;
  /** Undefined once the unit has been called in a round. */
  onRemove: (() => void) | undefined;
}

export default function UnitActions({
  isReleased,
  onToggleReleased,
  onRemove,
}: Props): ReactElement {
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        A released unit is left out from the next PAR on. Finished rounds keep their counts.
      </AppText>
      <Button
        label={isReleased ? 'Reinstate unit' : 'Release unit'}
        variant="secondary"
        isCompact
        onPress={onToggleReleased}
      />
      {onRemove && (
        <Button label="Remove from list" variant="dangerTinted" isCompact onPress={onRemove} />
      )}
    </>
  );
}
