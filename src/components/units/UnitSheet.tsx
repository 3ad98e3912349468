import { useState, type ReactElement, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { hasErrors } from '../../domain/incident/validation';
import type { Edit } from '../../domain/records/edit';
import { getPeriod } from '../../domain/records/incidentData';
import { releaseUnit } from '../../domain/roster/moves';
import { changeDepartment } from '../../redux/settings/thunks';
import {
  toUnitDraft,
  validateUnit,
  writeUnitDraft,
  writeUnitValues,
} from '../../domain/roster/unitDraft';
import {
  canRemoveUnit,
  getReleaseValues,
  removeUnit,
  updateUnit,
} from '../../domain/roster/unitEdits';
import { findSimilarUnit, getUnit, getUnits, type Unit } from '../../domain/roster/units';
import { addSavedUnits } from '../../domain/settings/department';
import { parseCount } from '../../domain/text/counts';
import { collapseSpaces } from '../../domain/text/names';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { saveEdit } from '../../redux/records/editThunks';
import { selectDataOfPeriod } from '../../redux/records/selectors';
import { AppText, Button, ConfirmDialog, DiscardDialog, Sheet } from '../ui';
import SameUnitSheet from './SameUnitSheet';
import UnitFields from './UnitFields';

interface Props {
  periodId: string;
  /** Undefined for a new unit. */
  unitId?: string;
  /** Whether saving also lists the unit on the PAR form. The Board passes false. */
  listsOnParForm?: boolean;
  onClose: () => void;
  /** Shown beneath the fields. */
  children?: ReactNode;
}

export default function UnitSheet(props: Props): ReactElement {
  const { periodId, unitId, listsOnParForm = true, onClose, children } = props;
  const dispatch = useAppDispatch();
  const data = useAppSelector(state => selectDataOfPeriod(state, periodId))!;
  const unit = unitId === undefined ? undefined : getUnit(data, unitId);
  const initialDraft = toUnitDraft(unit);
  const draftKey = `${getPeriod(data, periodId).incidentId}/unit/${unitId ?? 'new'}`;
  const { draft, clearDraft } = useStoredDraft(draftKey, initialDraft);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [dialog, setDialog] = useState<'discard' | 'remove' | null>(null);
  const [similarUnit, setSimilarUnit] = useState<Unit>();
  const errors = validateUnit(draft, data, unit);
  const writeUnit = listsOnParForm ? writeUnitDraft : writeUnitValues;
  const closeDialog = (): void => setDialog(null);

  function closeSheet(): void {
    clearDraft();
    onClose();
  }

  function saveAndClose(writeEdit: (edit: Edit) => void): void {
    dispatch(saveEdit(periodId, writeEdit));
    closeSheet();
  }

  function saveUnit({ togglesReleased = false } = {}): void {
    const match = unit ? undefined : findSimilarUnit(getUnits(data), draft.name);
    if (hasErrors(errors)) {
      setAreErrorsShown(true);
    } else if (match) {
      setSimilarUnit(match);
    } else if (unit) {
      saveAndClose(edit => {
        writeUnit(edit, periodId, { draft, initialDraft, unitId });
        if (togglesReleased && unit.isReleased) {
          updateUnit(edit, periodId, unit.id, getReleaseValues(edit, false));
        } else if (togglesReleased) {
          releaseUnit(edit, periodId, unit.id);
        }
      });
    } else {
      saveNewUnit();
    }
  }

  /** Also saves the unit to My department. */
  function saveNewUnit(): void {
    const arrival = { name: collapseSpaces(draft.name), crewCount: parseCount(draft.crew) || null };
    dispatch(changeDepartment(department => addSavedUnits(department, [arrival])));
    saveAndClose(edit => writeUnit(edit, periodId, { draft, initialDraft }));
  }

  /** Writes every typed value except the name to an existing unit, and reinstates it. */
  function saveAsKnownUnit({ id }: Unit): void {
    saveAndClose(edit => {
      writeUnit(edit, periodId, { draft: { ...draft, name: '' }, initialDraft, unitId: id });
      updateUnit(edit, periodId, id, getReleaseValues(edit, false));
    });
  }

  return (
    <>
      <Sheet
        title={unit ? 'Edit unit' : 'Add unit'}
        footer={<Button label="Save" onPress={() => saveUnit()} />}
        onClose={shallowEqual(draft, initialDraft) ? closeSheet : () => setDialog('discard')}
      >
        <UnitFields
          draftKey={draftKey}
          initialDraft={initialDraft}
          errors={areErrorsShown ? errors : {}}
          onSubmit={() => saveUnit()}
        />
        {children}
        {unit && (
          <>
            <AppText variant="caption" color="textSecondary">
              A released unit is left out from the next PAR on, unless a member is missing. Finished
              rounds keep their counts.
            </AppText>
            <Button
              label={unit.isReleased ? 'Reinstate unit' : 'Release unit'}
              variant="secondary"
              isCompact
              onPress={() => saveUnit({ togglesReleased: true })}
            />
          </>
        )}
        {unit && canRemoveUnit(data, unit.id) && (
          <Button
            label="Remove from list"
            variant="dangerTinted"
            isCompact
            onPress={() => setDialog('remove')}
          />
        )}
      </Sheet>
      {similarUnit && (
        <SameUnitSheet
          name={draft.name.trim()}
          similarUnit={similarUnit}
          onAnswer={isSameUnit => (isSameUnit ? saveAsKnownUnit(similarUnit) : saveNewUnit())}
          onClose={() => setSimilarUnit(undefined)}
        />
      )}
      {dialog === 'discard' && <DiscardDialog onDiscard={closeSheet} onClose={closeDialog} />}
      {dialog === 'remove' && unit && (
        <ConfirmDialog
          title={`Remove ${unit.name}?`}
          message="It leaves the roster. To keep it on record, release it instead."
          confirmLabel="Remove"
          onConfirm={() => saveAndClose(edit => removeUnit(edit, periodId, unit.id))}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
