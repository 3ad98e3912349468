import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../../../components/ui/Button';
import Divider from '../../../../components/ui/Divider';
import IconTile from '../../../../components/ui/IconTile';
import ListRow from '../../../../components/ui/ListRow';
import Sheet from '../../../../components/ui/Sheet';
import type { UnitSuggestion } from '../../../../domain/rollCall/suggestions';
import { useAppDispatch } from '../../../../redux/hooks';
import { addSuggestedUnits } from '../../../../redux/rollCall/thunks';
import CrewBadge from './CrewBadge';

interface Props {
  periodId: string;
  suggestions: UnitSuggestion[];
  onClose: () => void;
}

export default function SuggestionSheet({ periodId, suggestions, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  // An added unit keeps its row, so that the next row does not slide under the finger.
  const [shownSuggestions] = useState(suggestions);
  const remainingKeys = suggestions.map(suggestion => suggestion.key);
  const hasAddedUnit = suggestions.length < shownSuggestions.length;

  function addAllUnits(): void {
    dispatch(addSuggestedUnits(periodId, remainingKeys));
    onClose();
  }

  const footer = hasAddedUnit ? (
    <Button label="Done" onPress={onClose} />
  ) : (
    <Button label="Add all" onPress={addAllUnits} />
  );
  return (
    <Sheet title="Suggested units" footer={footer} onClose={onClose}>
      <View>
        {shownSuggestions.map(({ key, name, assignment, crewCount, sourceLabel }, index) => {
          const isAdded = !remainingKeys.includes(key);
          return (
            <Fragment key={key}>
              {index > 0 && <Divider />}
              <ListRow
                title={name}
                subtitle={[assignment, `From ${sourceLabel}`].filter(Boolean).join(' · ')}
                accessibleName={isAdded ? `${name} added` : `Add ${name}`}
                leading={
                  <IconTile
                    icon={isAdded ? 'check' : 'plus'}
                    tone={isAdded ? 'success' : 'accent'}
                  />
                }
                trailing={<CrewBadge crewCount={crewCount} />}
                isDisabled={isAdded}
                onPress={() => dispatch(addSuggestedUnits(periodId, [key]))}
              />
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}
