import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { ConfirmDialog } from '../../../../components/ui';
import { findFoundMember } from '../../../../domain/rollCall/foundMembers';
import { accountForUnit } from '../../../../domain/rollCall/roundEdits';
import { useAppDispatch, useAppSelector } from '../../../../redux/hooks';
import { saveEdit } from '../../../../redux/records/editThunks';
import { selectDataOfPeriod } from '../../../../redux/records/selectors';

interface Props {
  periodId: string;
}

/** Offers "Accounted for" once for each Found time that is entered under Unaccounted personnel. */
export default function FoundMemberDialog({ periodId }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const foundMember = useAppSelector(state => {
    const data = selectDataOfPeriod(state, periodId);
    return data && findFoundMember(data, periodId);
  }, shallowEqual);
  const [offeredSequence, setOfferedSequence] = useState(foundMember?.sequence ?? 0);
  if (!foundMember || foundMember.sequence <= offeredSequence) {
    return null;
  }

  const { unit, at, note, sequence } = foundMember;
  const status = unit.missingCount ? `has ${unit.missingCount} missing` : 'did not answer the PAR';
  return (
    <ConfirmDialog
      title={`Mark ${unit.name} accounted for?`}
      message={`${unit.name} ${status}. The alert stays until its whole crew is accounted for.`}
      tone="warning"
      cancelLabel="Not yet"
      confirmLabel="Accounted for"
      onConfirm={() =>
        dispatch(
          saveEdit(periodId, edit => accountForUnit(edit, periodId, unit.unitId, { at, note })),
        )
      }
      onClose={() => setOfferedSequence(sequence)}
    />
  );
}
