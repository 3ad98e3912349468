import { useState, type ReactElement } from 'react';
import { Button, DiscardDialog, Sheet, TextField } from '../../../components/ui';
import { warnIfTooLong } from '../../../components/warnIfTooLong';
import { getUnits } from '../../../domain/roster/units';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppSelector } from '../../../redux/hooks';
import { selectDataOfPeriod } from '../../../redux/records/selectors';
import { selectDepartment } from '../../../redux/settings/slice';
import { selectFieldValues, selectPeriodContext } from '../../../redux/worksheets/selectors';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { getDigitsKeyboardType } from '../editing/keyboardProps';
import { CategoryChoices, HospitalChoices, UnitChoices } from './components/PatientChoices';
import {
  getHospitalOptions,
  getNextPatientNumber,
  getTransportUnitNames,
} from './patientTransport';
import {
  hasTypedText,
  usePatientDraft,
  useSendPatient,
  type PatientDraft,
  type PatientSender,
} from './useSendPatient';

interface Props {
  periodId: string;
  onSend: (patientNumber: number) => void;
  onClose: () => void;
}

/** Logs a departure in CW-M's transport log, and stays open for the next patient. */
export default function SendPatientSheet({ periodId, onSend, onClose }: Props): ReactElement {
  const { draft, clearDraft } = usePatientDraft(periodId);
  const sender = useSendPatient(periodId, onSend);
  const subtitle = sender.lastSent?.message ?? 'Tag, age, sex and injury can follow';
  useAnnouncement(sender.error ?? subtitle);
  const [isConfirming, setIsConfirming] = useState(false);
  const patientNumber = useAppSelector(state =>
    getNextPatientNumber(selectFieldValues(state, periodId, 'CW-M')),
  );

  function discardDraft(): void {
    clearDraft();
    onClose();
  }

  return (
    <>
      <Sheet
        title={`Patient ${patientNumber}`}
        subtitle={subtitle}
        onClose={hasTypedText(draft) ? () => setIsConfirming(true) : discardDraft}
      >
        <PatientForm periodId={periodId} {...sender} />
      </Sheet>
      {isConfirming && (
        <DiscardDialog onDiscard={discardDraft} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

function PatientForm(props: PatientSender & { periodId: string }): ReactElement {
  const { periodId, lastSent, error, sendPatient } = props;
  const values = useAppSelector(state => selectFieldValues(state, periodId, 'CW-M'));
  const period = useAppSelector(state => selectPeriodContext(state, periodId));
  const { draft, updateDraft } = usePatientDraft(periodId);
  const data = useAppSelector(state => selectDataOfPeriod(state, periodId));
  const department = useAppSelector(selectDepartment);
  const rosterNames = (data ? getUnits(data) : []).flatMap(unit =>
    unit.isReleased ? [] : unit.name,
  );

  function changeDraft(patch: Partial<PatientDraft>): void {
    if (!warnIfTooLong('A field', patch.tagNumber ?? patch.unit ?? patch.typedDestination ?? '')) {
      updateDraft(patch);
    }
  }

  return (
    <>
      <TextField
        label="Tag number"
        value={draft.tagNumber}
        keyboardType={getDigitsKeyboardType()}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={tagNumber => changeDraft({ tagNumber })}
        trailing={
          lastSent && (
            <Button
              label={`Undo Patient ${lastSent.patientNumber}`}
              icon="undo"
              variant="tinted"
              isCompact
              maxFontScale={MAX_BAR_FONT_SCALE}
              onPress={lastSent.undoSend}
            />
          )
        }
      />
      <CategoryChoices draft={draft} onChange={changeDraft} />
      <UnitChoices
        draft={draft}
        names={getTransportUnitNames(values, period, rosterNames)}
        onChange={changeDraft}
      />
      <HospitalChoices
        draft={draft}
        hospitals={getHospitalOptions(values, period, draft.category, department.hospitals)}
        error={error}
        onChange={changeDraft}
        onSend={sendPatient}
      />
    </>
  );
}
