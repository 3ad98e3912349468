import type { ReactElement } from 'react';
import DraftSheet from '../../../../components/DraftSheet';
import type { BoardProps } from '../../../../components/useBoardEdits';
import { getBoardTarget } from '../../../../domain/board/kinds';
import { findDivision, writeDivision } from '../../../../domain/roster/divisions';
import { collapseSpaces, getNameLengthError, getUnitKey } from '../../../../domain/text/names';
import { useAppDispatch } from '../../../../redux/hooks';
import { saveEdit } from '../../../../redux/records/editThunks';

interface Props extends BoardProps {
  name: string;
  onClose: () => void;
}

export default function DivisionSheet({ incident, data, name, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const target = getBoardTarget(incident);
  const division = findDivision(data, name);
  const initialDraft = { supervisor: division?.supervisor ?? '', channel: division?.channel ?? '' };

  function saveDivision({ supervisor, channel }: typeof initialDraft): void {
    const values = {
      name,
      supervisor: collapseSpaces(supervisor),
      channel: collapseSpaces(channel),
    };
    dispatch(saveEdit(target.periodId, edit => writeDivision(edit, target, values)));
  }

  return (
    <DraftSheet
      title={name}
      subtitle="Its supervisor can answer a PAR for all its units"
      draftKey={`${incident.id}/division/${getUnitKey(name)}`}
      initialDraft={initialDraft}
      fields={[
        { name: 'supervisor', label: 'Supervisor', autoFocus: !division?.supervisor },
        { name: 'channel', label: 'Channel' },
      ]}
      validateDraft={({ supervisor, channel }) => ({
        supervisor: getNameLengthError(supervisor),
        channel: getNameLengthError(channel),
      })}
      onSubmit={saveDivision}
      onClose={onClose}
    />
  );
}
