import { Fragment, type ReactElement } from 'react';
import { ChoiceButton } from '../../../../components/ChoiceGrid';
import { DraftTextField } from '../../../../components/DraftSheet';
import { AppText, Button, SectionLabel, Sheet, TileGrid } from '../../../../components/ui';
import SameUnitSheet from '../../../../components/units/SameUnitSheet';
import type { BoardProps } from '../../../../components/useBoardEdits';
import type { Arrival } from '../../../../domain/roster/arrivals';
import { getUnit } from '../../../../domain/roster/units';
import { formatCount } from '../../../../domain/text/counts';
import { BLANK_DRAFT, useAddUnits } from '../../useAddUnits';

interface Choice {
  id: string;
  name: string;
  unitNames: string[];
}

function toChoice({ name }: Arrival): Choice {
  return { id: name, name, unitNames: [name] };
}

interface Props extends BoardProps {
  onClose: () => void;
}

export default function AddUnitsSheet({ onClose, ...board }: Props): ReactElement {
  const form = useAddUnits(board, onClose);
  const { arrivalCount, ambiguousArrival, error } = form;
  const sections = [
    { title: 'Groups', columnCount: 2, choices: form.groups },
    { title: 'My department', columnCount: 3, choices: form.savedUnits.map(toChoice) },
    {
      title: 'Named on the worksheets',
      columnCount: 3,
      choices: form.worksheetUnits.map(toChoice),
    },
  ].filter(({ choices }) => choices.length > 0);
  const hasChoices = sections.length > 0;

  return (
    <>
      <Sheet
        title="Add units"
        subtitle="They go to Staging"
        footer={
          <Button
            label={arrivalCount > 0 ? `Add ${formatCount(arrivalCount, 'unit')}` : 'Add'}
            isDisabled={arrivalCount === 0 || error !== undefined}
            onPress={form.submitArrivals}
          />
        }
        onClose={onClose}
      >
        {sections.map(({ title, columnCount, choices }) => (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            <TileGrid columnCount={columnCount}>
              {choices.map(({ id, name, unitNames }) => (
                <ChoiceButton
                  key={id}
                  label={name}
                  isSelected={form.areSelected(unitNames)}
                  onPress={() => form.toggleNames(unitNames)}
                />
              ))}
            </TileGrid>
          </Fragment>
        ))}
        <DraftTextField
          draftKey={form.draftKey}
          initialDraft={BLANK_DRAFT}
          name="text"
          label={`${hasChoices ? 'Others' : 'Units'}, separated by commas`}
          error={error}
          autoFocus={!hasChoices}
          multiline
        />
        {!hasChoices && (
          <AppText variant="caption" color="textSecondary">
            Type or paste a list, such as Engine 4, Ladder 7. Next time they are one tap away.
          </AppText>
        )}
      </Sheet>
      {ambiguousArrival && (
        <SameUnitSheet
          name={ambiguousArrival.name}
          similarUnit={getUnit(board.data, ambiguousArrival.similarUnitId)}
          onAnswer={form.answerSameUnit}
          onClose={form.cancelQuestions}
        />
      )}
    </>
  );
}
