import { useState } from 'react';
import { Keyboard } from 'react-native';
import { hasValue } from '../../../domain/fields/fieldValue';
import { MAX_TABLE_ROW_COUNT } from '../../../domain/fields/tableRows';
import { formatTime, getCurrentTimestamp } from '../../../domain/timestamp';
import { useStoredDraft } from '../../../hooks/useStoredDraft';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { selectPeriod } from '../../../redux/incidents/selectors';
import { selectFieldValues } from '../../../redux/periodContent/selectors';
import { setFieldValues } from '../../../redux/worksheets/thunks';
import type { ColorName } from '../../../theme/themes';
import { getDepartureValues, getNextPatientNumber, type PatientCategory } from './patientTransport';

export interface PatientDraft {
  tagNumber: string;
  category: PatientCategory | null;
  unit: string;
  isUnitTyped: boolean;
  /** Null unless the user chose Other among the hospitals. */
  typedDestination: string | null;
}

export interface SendStatus {
  message: string;
  color: ColorName;
  undoSend?: () => void;
}

const EMPTY_DRAFT: PatientDraft = {
  tagNumber: '',
  category: null,
  unit: '',
  isUnitTyped: false,
  typedDestination: null,
};

const INITIAL_STATUS: SendStatus = {
  message: 'Tag, age, sex and injury can follow',
  color: 'textSecondary',
};

export function hasTypedText(draft: PatientDraft): boolean {
  return [draft.tagNumber, draft.isUnitTyped && draft.unit, draft.typedDestination ?? ''].some(
    hasValue,
  );
}

export function usePatientDraft(periodId: string): ReturnType<typeof useStoredDraft<PatientDraft>> {
  const incidentId = useAppSelector(state => selectPeriod(state, periodId)?.incidentId);
  return useStoredDraft(`${incidentId}/sendPatient`, EMPTY_DRAFT);
}

interface PatientSender {
  status: SendStatus;
  /** Logs the drafted patient as departed now, and clears the draft for the next one. */
  sendPatient: (destination: string) => void;
}

export function useSendPatient(
  periodId: string,
  onSend: (patientNumber: number) => void,
): PatientSender {
  const store = useAppStore();
  const { draft, updateDraft, clearDraft } = usePatientDraft(periodId);
  const [status, setStatus] = useState(INITIAL_STATUS);
  /** Applies until the draft changes. */
  const [refusal, setRefusal] = useState<{ draft: PatientDraft; message: string } | null>(null);

  function sendPatient(destination: string): void {
    const values = selectFieldValues(store.getState(), periodId, 'CW-M');
    const patientNumber = getNextPatientNumber(values);
    const { category } = draft;
    if (patientNumber > MAX_TABLE_ROW_COUNT) {
      setRefusal({ draft, message: `A table can have at most ${MAX_TABLE_ROW_COUNT} rows` });
      return;
    }
    if (!category) {
      setRefusal({ draft, message: 'Choose a category first' });
      return;
    }
    const departedAt = getCurrentTimestamp();
    const patch = getDepartureValues(values, { ...draft, category, destination, departedAt });

    function undoSend(): void {
      const blankEntries = Object.keys(patch).map(fieldId => [fieldId, '']);
      store.dispatch(setFieldValues(periodId, 'CW-M', Object.fromEntries(blankEntries)));
      updateDraft(draft);
      setStatus({ message: `Patient ${patientNumber} was not sent`, color: 'textSecondary' });
    }

    store.dispatch(setFieldValues(periodId, 'CW-M', patch));
    clearDraft();
    Keyboard.dismiss();
    setRefusal(null);
    setStatus({
      message: `Patient ${patientNumber} left at ${formatTime(departedAt)} for ${destination.trim()}`,
      color: 'success',
      undoSend,
    });
    onSend(patientNumber);
  }

  return {
    status:
      refusal?.draft === draft ? { ...status, message: refusal.message, color: 'danger' } : status,
    sendPatient,
  };
}
