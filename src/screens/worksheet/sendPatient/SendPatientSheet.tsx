import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, DiscardDialog, Sheet, TextField } from '../../../components/ui';
import { warnIfTooLong } from '../../../components/warnIfTooLong';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectPeriodContext } from '../../../redux/formulas/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectFieldValues } from '../../../redux/periodContent/selectors';
import { commonStyles } from '../../../theme/commonStyles';
import { sizes, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { getDigitsKeyboardType } from '../editing/keyboardProps';
import { CategoryChoices, HospitalChoices, UnitChoices } from './PatientChoices';
import {
  getHospitalOptions,
  getNextPatientNumber,
  getTransportUnitNames,
} from './patientTransport';
import { hasTypedText, usePatientDraft, useSendPatient, type PatientDraft } from './useSendPatient';

interface Props {
  periodId: string;
  onSend: (patientNumber: number) => void;
  onClose: () => void;
}

/** Logs a departure in CW-M's transport log, and stays open for the next patient. */
export default function SendPatientSheet({ periodId, onSend, onClose }: Props): ReactElement {
  const { draft, clearDraft } = usePatientDraft(periodId);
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
        onClose={hasTypedText(draft) ? () => setIsConfirming(true) : discardDraft}
      >
        <PatientForm periodId={periodId} onSend={onSend} />
      </Sheet>
      {isConfirming && (
        <DiscardDialog onDiscard={discardDraft} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

function PatientForm({ periodId, onSend }: Omit<Props, 'onClose'>): ReactElement {
  const values = useAppSelector(state => selectFieldValues(state, periodId, 'CW-M'));
  const period = useAppSelector(state => selectPeriodContext(state, periodId));
  const { draft, updateDraft } = usePatientDraft(periodId);
  const { status, sendPatient } = useSendPatient(periodId, onSend);
  useAnnouncement(status.message);

  function changeDraft(patch: Partial<PatientDraft>): void {
    if (!warnIfTooLong('A field', patch.tagNumber ?? patch.unit ?? patch.typedDestination ?? '')) {
      updateDraft(patch);
    }
  }

  return (
    <>
      <View style={styles.status}>
        <AppText
          variant="caption"
          color={status.color}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={commonStyles.fill}
        >
          {status.message}
        </AppText>
        {status.undoSend && (
          <Button
            label="Undo"
            variant="tinted"
            isCompact
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={status.undoSend}
          />
        )}
      </View>
      <TextField
        label="Tag number"
        value={draft.tagNumber}
        keyboardType={getDigitsKeyboardType()}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={tagNumber => changeDraft({ tagNumber })}
      />
      <CategoryChoices draft={draft} onChange={changeDraft} />
      <UnitChoices
        draft={draft}
        names={getTransportUnitNames(values, period)}
        onChange={changeDraft}
      />
      <HospitalChoices
        draft={draft}
        hospitals={getHospitalOptions(values, period, draft.category)}
        onChange={changeDraft}
        onSend={sendPatient}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The height is the same with and without Undo, so that sending moves no button.
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
});
