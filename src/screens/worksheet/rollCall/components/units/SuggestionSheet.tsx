import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Divider, IconTile, ListRow, Sheet } from '../../../../../components/ui';
import type { UnitSuggestion } from '../../../../../domain/roster/suggestions';
import { writeUnitDraft } from '../../../../../domain/roster/unitDraft';
import { useAppDispatch } from '../../../../../redux/hooks';
import { saveEdit } from '../../../../../redux/records/editThunks';
import { CrewBadge } from './UnitList';

interface Props {
  periodId: string;
  suggestions: UnitSuggestion[];
  onClose: () => void;
}

export default function SuggestionSheet({ periodId, suggestions, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  // An added unit keeps its row, so that the next row does not move to the tapped position.
  const [shownSuggestions] = useState(suggestions);
  const remainingKeys = suggestions.map(suggestion => suggestion.key);
  const hasAddedUnit = suggestions.length < shownSuggestions.length;

  function addUnits(keys: string[]): void {
    const drafts = suggestions.filter(({ key }) => keys.includes(key));
    dispatch(
      saveEdit(periodId, edit =>
        drafts.forEach(draft => writeUnitDraft(edit, periodId, { draft })),
      ),
    );
  }

  function addAllUnits(): void {
    addUnits(remainingKeys);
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
        {shownSuggestions.map(({ key, name, assignment, crew, templateCode }, index) => {
          const isAdded = !remainingKeys.includes(key);
          return (
            <Fragment key={key}>
              {index > 0 && <Divider />}
              <ListRow
                title={name}
                subtitle={[assignment, `From ${templateCode}`].filter(Boolean).join(' · ')}
                accessibleName={isAdded ? `${name} added` : `Add ${name}`}
                leading={
                  <IconTile
                    icon={isAdded ? 'check' : 'plus'}
                    tone={isAdded ? 'success' : 'accent'}
                  />
                }
                trailing={<CrewBadge crew={crew} />}
                isDisabled={isAdded}
                onPress={() => addUnits([key])}
              />
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}
