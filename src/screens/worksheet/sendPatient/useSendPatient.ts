import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MAX_TABLE_ROW_COUNT } from '../../../domain/fields/tableRows';
import { hasValue } from '../../../domain/formModel/worksheet';
import { formatTime, getCurrentTimestamp } from '../../../domain/time/timestamp';
import { useStoredDraft } from '../../../hooks/useStoredDraft';
import { useAppSelector, useAppStore } from '../../../redux/hooks';
import { selectPeriod } from '../../../redux/incidents/selectors';
import { selectFieldValues } from '../../../redux/worksheets/selectors';
import { setFieldValues } from '../../../redux/worksheets/thunks';
import { getDepartureValues, getNextPatientNumber, type PatientCategory } from './patientTransport';

export interface PatientDraft {
  tagNumber: string;
  category: PatientCategory | null;
  unit: string;
  isUnitTyped: boolean;
  /** Null unless the user chose Other among the hospitals. */
  typedDestination: string | null;
}

interface SentPatient {
  patientNumber: number;
  /** "Patient 7 left at 14:32 for St. Anne". */
  message: string;
  /** Clears what was logged, and restores the draft. */
  undoSend: () => void;
}

const EMPTY_DRAFT: PatientDraft = {
  tagNumber: '',
  category: null,
  unit: '',
  isUnitTyped: false,
  typedDestination: null,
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

export interface PatientSender {
  lastSent: SentPatient | null;
  /** Why the draft was not sent. It applies until the draft changes. */
  error: string | undefined;
  /** Logs the drafted patient as departed now, and clears the draft for the next one. */
  sendPatient: (destination: string) => void;
}

export function useSendPatient(
  periodId: string,
  onSend: (patientNumber: number) => void,
): PatientSender {
  const store = useAppStore();
  const { draft, updateDraft, clearDraft } = usePatientDraft(periodId);
  const [lastSent, setLastSent] = useState<SentPatient | null>(null);
  const [failure, setFailure] = useState<{ draft: PatientDraft; message: string } | null>(null);

  function sendPatient(destination: string): void {
    const values = selectFieldValues(store.getState(), periodId, 'CW-M');
    const patientNumber = getNextPatientNumber(values);
    const { category } = draft;
    if (patientNumber > MAX_TABLE_ROW_COUNT) {
      setFailure({ draft, message: `A table can have at most ${MAX_TABLE_ROW_COUNT} rows` });
      return;
    }
    if (!category) {
      setFailure({ draft, message: 'Choose a category first' });
      return;
    }
    const departedAt = getCurrentTimestamp();
    const patch = getDepartureValues(values, { ...draft, category, destination, departedAt });

    function undoSend(): void {
      const blankEntries = Object.keys(patch).map(fieldId => [fieldId, '']);
      store.dispatch(setFieldValues(periodId, 'CW-M', Object.fromEntries(blankEntries)));
      updateDraft(draft);
      setLastSent(null);
    }

    store.dispatch(setFieldValues(periodId, 'CW-M', patch));
    clearDraft();
    Keyboard.dismiss();
    setFailure(null);
    setLastSent({
      patientNumber,
      message: `Patient ${patientNumber} left at ${formatTime(departedAt)} for ${destination.trim()}`,
      undoSend,
    });
    onSend(patientNumber);
  }

  return { lastSent, error: failure?.draft === draft ? failure.message : undefined, sendPatient };
}
