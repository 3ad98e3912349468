import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import DiscardDialog from '../../../../components/ui/DiscardDialog';
import Button from '../../../../components/ui/Button';
import ConfirmDialog from '../../../../components/ui/ConfirmDialog';
import Sheet from '../../../../components/ui/Sheet';
import { hasErrors } from '../../../../domain/incidentValidation';
import {
  EMPTY_UNIT_DRAFT,
  getStoredUnitDraft,
  validateUnit,
} from '../../../../domain/rollCall/unitDraft';
import {
  canRemoveUnit,
  getAddUnitPatch,
  getEditUnitPatch,
  getReinstateUnitPatch,
  getReleaseUnitPatch,
  getRemoveUnitPatch,
} from '../../../../domain/rollCall/unitPatches';
import type { RollCallUnit } from '../../../../domain/rollCall/units';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useAppSelector } from '../../../../redux/hooks';
import { selectParValues } from '../../../../redux/rollCall/selectors';
import { useUpdatePar } from '../useUpdatePar';
import UnitActions from './UnitActions';
import UnitFields from './UnitFields';

interface Props {
  periodId: string;
  /** Undefined for a new unit. */
  unit?: RollCallUnit;
  onClose: () => void;
}

export default function UnitSheet({ periodId, unit, onClose }: Props): ReactElement {
  const updatePar = useUpdatePar(periodId);
  const parValues = useAppSelector(state => selectParValues(state, periodId));
  const initialDraft = unit ? getStoredUnitDraft(parValues, unit) : EMPTY_UNIT_DRAFT;
  const [draft, setDraft] = useState(initialDraft);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [dialog, setDialog] = useState<'discard' | 'remove' | null>(null);
  const errors = validateUnit(draft, parValues, unit);
  const closeDialog = (): void => setDialog(null);

  const { runAction: saveUnit } = useAsyncAction(
    ({ togglesReleased }: { togglesReleased: boolean }) => {
      if (hasErrors(errors)) {
        setAreErrorsShown(true);
        return;
      }
      updatePar(values =>
        unit ? getEditUnitPatch(values, unit.unitNumber, draft) : getAddUnitPatch(values, draft),
      );
      if (unit && togglesReleased) {
        const getPatch = unit.isReleased ? getReinstateUnitPatch : getReleaseUnitPatch;
        updatePar(values => getPatch(values, unit.unitNumber));
      }
      onClose();
    },
  );

  function removeUnit({ unitNumber }: RollCallUnit): void {
    updatePar(() => getRemoveUnitPatch(unitNumber));
    onClose();
  }

  return (
    <>
      <Sheet
        title={unit ? 'Edit unit' : 'Add unit'}
        footer={<Button label="Save" onPress={() => saveUnit({ togglesReleased: false })} />}
        onClose={shallowEqual(draft, initialDraft) ? onClose : () => setDialog('discard')}
      >
        <UnitFields
          initialDraft={initialDraft}
          errors={areErrorsShown ? errors : {}}
          onChange={setDraft}
          onSubmit={() => saveUnit({ togglesReleased: false })}
        />
        {unit && (
          <UnitActions
            isReleased={unit.isReleased}
            onToggleReleased={() => saveUnit({ togglesReleased: true })}
            onRemove={
              canRemoveUnit(parValues, unit.unitNumber) ? () => setDialog('remove') : undefined
            }
          />
        )}
      </Sheet>
      {dialog === 'discard' && <DiscardDialog onDiscard={onClose} onClose={closeDialog} />}
      {dialog === 'remove' && unit && (
        <ConfirmDialog
          title={`Remove ${unit.name}?`}
          message="Its row on this PAR is cleared. To keep it on record, release it instead."
          confirmLabel="Remove"
          onConfirm={() => removeUnit(unit)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
