import { useState, type ReactElement } from 'react';
import Button from '../../../../components/ui/Button';
import { showToast } from '../../../../components/ui/toast';
import { formatCount } from '../../../../domain/plural';
import { getUnitLimitError } from '../../../../domain/rollCall/units';
import { useAppSelector } from '../../../../redux/hooks';
import { selectParValues } from '../../../../redux/rollCall/selectors';
import { selectUnitSuggestions } from '../../../../redux/rollCall/suggestionSelectors';
import SuggestionSheet from './SuggestionSheet';
import UnitSheet from './UnitSheet';

interface Props {
  periodId: string;
  /** Makes the first button the screen's main action. */
  isPrimary?: boolean;
}

export default function AddUnitButtons({ periodId, isPrimary }: Props): ReactElement {
  const suggestions = useAppSelector(state => selectUnitSuggestions(state, periodId));
  const limitError = useAppSelector(state =>
    getUnitLimitError(selectParValues(state, periodId), suggestions.length),
  );
  const [sheet, setSheet] = useState<'suggestions' | 'newUnit' | null>(null);
  const hasSuggestions = suggestions.length > 0;
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      {hasSuggestions && (
        <Button
          label={formatCount(suggestions.length, 'suggested unit')}
          icon="users"
          variant={isPrimary ? 'primary' : 'tinted'}
          onPress={() => (limitError ? showToast(limitError, 'warning') : setSheet('suggestions'))}
        />
      )}
      <Button
        label="Add unit"
        icon="plus"
        variant={isPrimary && !hasSuggestions ? 'primary' : 'tinted'}
        onPress={() => setSheet('newUnit')}
      />
      {sheet === 'suggestions' && (
        <SuggestionSheet periodId={periodId} suggestions={suggestions} onClose={closeSheet} />
      )}
      {sheet === 'newUnit' && <UnitSheet periodId={periodId} onClose={closeSheet} />}
    </>
  );
}
