import { useEffect, useState, type ReactElement } from 'react';
import { ChoiceButton } from '../../../../components/ChoiceGrid';
import DraftSheet from '../../../../components/DraftSheet';
import {
  Button,
  hideActionToast,
  SectionLabel,
  Sheet,
  showToast,
  TileGrid,
} from '../../../../components/ui';
import { useStampEvent, type BoardProps } from '../../../../components/useBoardEdits';
import { getDivisionChoices, getTaskChoices } from '../../../../domain/board/boardSections';
import { getKindProfile } from '../../../../domain/board/kinds';
import { moveUnit, releaseUnit } from '../../../../domain/roster/moves';
import { STANDBY_NAMES, type Placement } from '../../../../domain/roster/placements';
import { updateUnit } from '../../../../domain/roster/unitEdits';
import { addSavedUnits } from '../../../../domain/settings/department';
import {
  collapseSpaces,
  getNameLengthError,
  getUnitKey,
  removeDuplicateNames,
} from '../../../../domain/text/names';
import { useAppDispatch } from '../../../../redux/hooks';
import { saveEdit } from '../../../../redux/records/editThunks';
import { changeDepartment } from '../../../../redux/settings/thunks';
import { describePlacement } from '../../unitText';
import UnitDetails from './UnitDetails';

const CREW_COUNTS = [1, 2, 3, 4, 5, 6];

const OTHER_TEXTS = {
  task: { title: 'Other task', label: 'Task', submitLabel: 'Use task' },
  destination: { title: 'Other destination', label: 'Destination', submitLabel: 'Send' },
};

const BLANK_DRAFT = { name: '' };

/** Returns the choice that `text` names, in that choice's spelling, or else `text`. */
function resolveChoice(choices: string[], text: string): string {
  return choices.find(choice => getUnitKey(choice) === getUnitKey(text)) ?? collapseSpaces(text);
}

interface Props extends BoardProps {
  placement: Placement;
  onClose: () => void;
}

export default function MoveSheet({ placement, onClose, ...board }: Props): ReactElement {
  const { incident, data } = board;
  const { unit } = placement;
  const periodId = incident.latestPeriod.id;
  const dispatch = useAppDispatch();
  const stampEvent = useStampEvent(incident);
  const [openedAtMs] = useState(Date.now);
  // Read on mount, so that choosing a crew does not remove its row and shift the layout.
  const [isCrewAsked] = useState(unit.crewCount === null);
  const [task, setTask] = useState('');
  const [overlay, setOverlay] = useState<'task' | 'destination' | 'details' | null>(null);
  const profile = getKindProfile(incident.kind);
  const tasks = removeDuplicateNames([...getTaskChoices(data, profile), task]);
  const divisions = getDivisionChoices(data, profile);
  const closeOverlay = (): void => setOverlay(null);

  useEffect(hideActionToast, []);

  function saveCrew(crewCount: number): void {
    dispatch(saveEdit(periodId, edit => updateUnit(edit, periodId, unit.id, { crewCount })));
  }

  /** Saves `crewCount` to My department on close, so that only the final choice is stored. */
  function closeSheet(): void {
    if (isCrewAsked && unit.crewCount !== null) {
      dispatch(changeDepartment(department => addSavedUnits(department, [unit])));
    }
    onClose();
  }

  function sendUnit(destination: string): void {
    const hasMoved = stampEvent(`${unit.name} to ${destination}`, (edit, target) =>
      moveUnit(edit, target, { unitId: unit.id, destination, task }),
    );
    if (!hasMoved) {
      showToast(`${unit.name} is already there.`);
    }
    closeSheet();
  }

  function saveRelease(): void {
    stampEvent(`${unit.name} released`, edit => releaseUnit(edit, periodId, unit.id));
    closeSheet();
  }

  return (
    <>
      <Sheet
        title={unit.name}
        subtitle={describePlacement(placement, openedAtMs)}
        onClose={closeSheet}
      >
        {isCrewAsked && (
          <>
            <SectionLabel hint="Needed for a PAR">Crew</SectionLabel>
            <TileGrid columnCount={CREW_COUNTS.length}>
              {CREW_COUNTS.map(count => (
                <ChoiceButton
                  key={count}
                  label={String(count)}
                  accessibleName={`Crew of ${count}`}
                  isSelected={count === unit.crewCount}
                  onPress={() => saveCrew(count)}
                />
              ))}
            </TileGrid>
          </>
        )}
        <SectionLabel hint="Optional">Task</SectionLabel>
        <TileGrid columnCount={3}>
          {tasks.map(choice => (
            <ChoiceButton
              key={choice}
              label={choice}
              isSelected={choice === task}
              onPress={() => setTask(choice === task ? '' : choice)}
            />
          ))}
          <ChoiceButton
            label="Other…"
            accessibleName="Other… task"
            onPress={() => setOverlay('task')}
          />
        </TileGrid>
        <SectionLabel hint="Saves with the time">Send to</SectionLabel>
        <TileGrid columnCount={3}>
          {divisions.map(name => (
            <ChoiceButton key={name} label={name} variant="tinted" onPress={() => sendUnit(name)} />
          ))}
          <ChoiceButton
            label="Other…"
            accessibleName="Other… destination"
            variant="tinted"
            onPress={() => setOverlay('destination')}
          />
        </TileGrid>
        <TileGrid columnCount={3}>
          {Object.values(STANDBY_NAMES).map(name => (
            <ChoiceButton key={name} label={name} onPress={() => sendUnit(name)} />
          ))}
          {!unit.isReleased && <ChoiceButton label="Release" onPress={saveRelease} />}
        </TileGrid>
        <Button
          label="Crew, leader and history"
          icon="pencil"
          variant="plain"
          isCompact
          onPress={() => setOverlay('details')}
        />
      </Sheet>
      {overlay === 'details' && <UnitDetails {...board} unit={unit} onClose={closeOverlay} />}
      {(overlay === 'task' || overlay === 'destination') && (
        <DraftSheet
          title={OTHER_TEXTS[overlay].title}
          subtitle="Offered again for this incident"
          draftKey={`${incident.id}/other/${overlay}`}
          initialDraft={BLANK_DRAFT}
          fields={[
            {
              name: 'name',
              label: OTHER_TEXTS[overlay].label,
              autoFocus: true,
              autoCapitalize: 'sentences',
            },
          ]}
          submitLabel={OTHER_TEXTS[overlay].submitLabel}
          validateDraft={({ name }) => ({
            name: name.trim() ? getNameLengthError(name) : `Enter a ${overlay}`,
          })}
          onSubmit={({ name }) =>
            overlay === 'task'
              ? setTask(resolveChoice(tasks, name))
              : sendUnit(resolveChoice(divisions, name))
          }
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
