import { useState, type ReactElement } from 'react';
import { Button, showToast } from '../../../../../components/ui';
import UnitSheet from '../../../../../components/units/UnitSheet';
import type { IncidentData } from '../../../../../domain/records/incidentData';
import { getUnitSuggestions } from '../../../../../domain/roster/suggestions';
import { getUnitLimitError } from '../../../../../domain/roster/unitDraft';
import { formatCount } from '../../../../../domain/text/counts';
import { getWorksheetTemplate } from '../../../../../templates/catalog';
import SuggestionSheet from './SuggestionSheet';

interface Props {
  periodId: string;
  data: IncidentData;
  /** Makes the first button the screen's main action. */
  isPrimary?: boolean;
}

export default function AddUnitButtons({ periodId, data, isPrimary }: Props): ReactElement {
  const suggestions = getUnitSuggestions(data, getWorksheetTemplate);
  const limitError = getUnitLimitError(data, suggestions.length);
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
