import { useState } from 'react';
import { showToast } from '../../components/ui';
import type { BoardProps } from '../../components/useBoardEdits';
import { getBoardTarget } from '../../domain/board/kinds';
import type { Edit } from '../../domain/records/edit';
import {
  addArrival,
  addArrivals,
  mergeArrival,
  type AmbiguousArrival,
  type Arrival,
} from '../../domain/roster/arrivals';
import { getUnitSuggestions } from '../../domain/roster/suggestions';
import { getUnitLimitError } from '../../domain/roster/unitDraft';
import { canRemoveUnit, removeUnit } from '../../domain/roster/unitEdits';
import { getUnits } from '../../domain/roster/units';
import { addSavedUnits, findByName } from '../../domain/settings/department';
import { formatCount } from '../../domain/text/counts';
import {
  getNameLengthError,
  getUnitKey,
  parseNameList,
  removeDuplicateNames,
} from '../../domain/text/names';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { saveEdit } from '../../redux/records/editThunks';
import { selectDepartment } from '../../redux/settings/slice';
import { changeDepartment } from '../../redux/settings/thunks';
import { getWorksheetTemplate } from '../../templates/catalog';

export const BLANK_DRAFT = { selectedNames: [] as string[], text: '' };

interface AddUnitsForm {
  draftKey: string;
  /** Each lists only its units that are not on scene. */
  groups: { id: string; name: string; unitNames: string[] }[];
  savedUnits: Arrival[];
  /** Units that a worksheet's table names, and that are neither saved nor on the roster. */
  worksheetUnits: Arrival[];
  arrivalCount: number;
  error: string | undefined;
  /** The next arrival whose name is similar to that of a unit on the roster. */
  ambiguousArrival: AmbiguousArrival | undefined;
  areSelected: (names: string[]) => boolean;
  toggleNames: (names: string[]) => void;
  submitArrivals: () => void;
  answerSameUnit: (isSameUnit: boolean) => void;
  /** Leaves the unanswered names in the draft. */
  cancelQuestions: () => void;
}

export function useAddUnits({ incident, data }: BoardProps, onDone: () => void): AddUnitsForm {
  const dispatch = useAppDispatch();
  const department = useAppSelector(selectDepartment);
  const draftKey = `${incident.id}/addUnits`;
  const { draft, updateDraft, clearDraft } = useStoredDraft(draftKey, BLANK_DRAFT);
  const [ambiguousArrivals, setAmbiguousArrivals] = useState<AmbiguousArrival[]>([]);
  const target = getBoardTarget(incident);
  const { periodId } = target;

  const onSceneKeys = new Set(
    getUnits(data).flatMap(unit => (unit.isReleased ? [] : getUnitKey(unit.name))),
  );
  const savedUnits = department.units.filter(({ name }) => !onSceneKeys.has(getUnitKey(name)));
  const worksheetUnits = getUnitSuggestions(data, getWorksheetTemplate)
    .filter(({ name }) => !findByName(savedUnits, name))
    .map(({ name, crew }) => ({ name, crewCount: Number(crew) || null }));
  const groups = department.groups
    .map(({ id, name, unitIds }) => ({
      id,
      name,
      unitNames: savedUnits.filter(unit => unitIds.includes(unit.id)).map(unit => unit.name),
    }))
    .filter(({ unitNames }) => unitNames.length > 0);

  const offeredUnits = [...savedUnits, ...worksheetUnits];
  const selectedNames = offeredUnits
    .map(({ name }) => name)
    .filter(name => draft.selectedNames.includes(name));
  const typedNames = parseNameList(draft.text);
  const names = removeDuplicateNames([...selectedNames, ...typedNames]);
  const areSelected = (unitNames: string[]): boolean =>
    unitNames.every(name => selectedNames.includes(name));

  function toggleNames(toggledNames: string[]): void {
    const otherNames = selectedNames.filter(name => !toggledNames.includes(name));
    updateDraft({
      selectedNames: areSelected(toggledNames) ? otherNames : [...otherNames, ...toggledNames],
    });
  }

  function askNextQuestion(remainingArrivals: AmbiguousArrival[]): void {
    setAmbiguousArrivals(remainingArrivals);
    if (remainingArrivals.length > 0) {
      updateDraft({ ...BLANK_DRAFT, text: remainingArrivals.map(({ name }) => name).join(', ') });
    } else {
      clearDraft();
      onDone();
    }
  }

  function removeUnits(edit: Edit, unitIds: string[]): void {
    const removableIds = unitIds.filter(unitId => canRemoveUnit(edit.data, unitId));
    removableIds.forEach(unitId => removeUnit(edit, periodId, unitId));
    if (removableIds.length < unitIds.length) {
      showToast(
        'A unit that is assigned or in a PAR stays on record. Release it instead.',
        'warning',
      );
    }
  }

  function submitArrivals(): void {
    const arrivals = names.map(name => findByName(offeredUnits, name) ?? { name, crewCount: null });
    const result = dispatch(saveEdit(periodId, edit => addArrivals(edit, periodId, arrivals)))!;
    const addedArrivals = arrivals.filter(
      ({ name }) => !findByName(result.ambiguousArrivals, name),
    );
    if (addedArrivals.length > 0) {
      dispatch(changeDepartment(current => addSavedUnits(current, addedArrivals)));
      showToast(`${formatCount(addedArrivals.length, 'unit')} added to Staging`, 'success', {
        label: 'Undo',
        onPress: () => dispatch(saveEdit(periodId, edit => removeUnits(edit, result.addedUnitIds))),
      });
    }
    askNextQuestion(result.ambiguousArrivals);
  }

  function answerSameUnit(isSameUnit: boolean): void {
    const arrival = ambiguousArrivals[0]!;
    if (isSameUnit) {
      dispatch(saveEdit(periodId, edit => mergeArrival(edit, target, arrival)));
    } else {
      dispatch(saveEdit(periodId, edit => addArrival(edit, periodId, arrival)));
      dispatch(changeDepartment(current => addSavedUnits(current, [arrival])));
    }
    askNextQuestion(ambiguousArrivals.slice(1));
  }

  return {
    draftKey,
    groups,
    savedUnits,
    worksheetUnits,
    arrivalCount: names.length,
    error: getNameLengthError(...typedNames) ?? getUnitLimitError(data, names.length),
    ambiguousArrival: ambiguousArrivals[0],
    areSelected,
    toggleNames,
    submitArrivals,
    answerSameUnit,
    cancelQuestions: () => setAmbiguousArrivals([]),
  };
}
