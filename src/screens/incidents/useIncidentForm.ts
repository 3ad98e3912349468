import { useRef, useState, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { IncidentSummary } from '../../domain/incident/incident';
import { DEFAULT_DURATION_MINUTES, getDefaultPeriodRange } from '../../domain/incident/periods';
import {
  toIncidentInput,
  toPeriodDraft,
  toPeriodInput,
  validateIncident,
  validatePeriod,
  type DraftErrors,
  type IncidentDraft,
  type PeriodDraft,
} from '../../domain/incident/validation';
import { createId } from '../../domain/utils/id';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoredDraft, type StoredDraft } from '../../hooks/useStoredDraft';
import { useAppDispatch } from '../../redux/hooks';
import { createIncident, updateIncident, updatePeriod } from '../../redux/incidents/thunks';

const TEXT_FIELDS = ['name', 'number', 'completedBy'] as const;

type Draft = IncidentDraft & PeriodDraft;

interface IncidentForm extends StoredDraft<Draft> {
  /** The duration at which the end follows the start. Undefined unless the end is the default. */
  linkedMinutes: number | undefined;
  errors: DraftErrors<Draft>;
  inputRefs: Record<(typeof TEXT_FIELDS)[number], RefObject<TextInput | null>>;
  /** Saves a valid draft; otherwise focuses the first invalid text field. */
  submitForm: () => void;
  isSaving: boolean;
  hasFailed: boolean;
  savedIncidentId: string | null;
}

function createDraft(incident?: IncidentSummary): Draft {
  const period = incident?.currentPeriod ?? {
    ...getDefaultPeriodRange(Date.now()),
    completedBy: null,
  };
  return { name: incident?.name ?? '', number: incident?.number ?? '', ...toPeriodDraft(period) };
}

/** Edits `incident` and its current period, or creates an incident when it is absent. */
export function useIncidentForm(incident?: IncidentSummary): IncidentForm {
  const dispatch = useAppDispatch();
  // One id for the form's lifetime makes a repeated save idempotent.
  const [incidentId] = useState(() => incident?.id ?? createId());
  const [initialDraft] = useState(() => createDraft(incident));
  const draftKey = incident
    ? `${incident.id}/editIncident/${incident.currentPeriodId}`
    : 'newIncident';
  const storedDraft = useStoredDraft(draftKey, initialDraft);
  // Stays on screen during the closing transition, when the stored draft is already cleared.
  const [savedDraft, setSavedDraft] = useState<Draft | null>(null);
  const draft = savedDraft ?? storedDraft.draft;
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputRefs = {
    name: useRef<TextInput>(null),
    number: useRef<TextInput>(null),
    completedBy: useRef<TextInput>(null),
  };
  const errors = { ...validateIncident(draft), ...validatePeriod(draft) };
  const { runAction, isRunning, hasFailed } = useAsyncAction(async () => {
    if (incident) {
      await saveChanges(incident.currentPeriodId);
    } else {
      await dispatch(createIncident(incidentId, toIncidentInput(draft), toPeriodInput(draft)));
    }
    setSavedDraft(draft);
    storedDraft.clearDraft();
  });

  /** Skips an unchanged part, so that saving it does not count as an edit. */
  async function saveChanges(periodId: string): Promise<void> {
    if (!shallowEqual(toIncidentInput(draft), toIncidentInput(initialDraft))) {
      await dispatch(updateIncident(incidentId, toIncidentInput(draft)));
    }
    if (!shallowEqual(toPeriodInput(draft), toPeriodInput(initialDraft))) {
      await dispatch(updatePeriod(periodId, toPeriodInput(draft)));
    }
  }

  function submitForm(): void {
    setWasSubmitted(true);
    const invalidField = TEXT_FIELDS.find(field => errors[field] !== undefined);
    if (invalidField) {
      inputRefs[invalidField].current?.focus();
    } else if (errors.end === undefined) {
      Keyboard.dismiss();
      runAction();
    }
  }

  return {
    ...storedDraft,
    draft,
    linkedMinutes:
      !incident && draft.end === initialDraft.end ? DEFAULT_DURATION_MINUTES : undefined,
    // An empty name is not an error until the user tries to save.
    errors: draft.name === '' && !wasSubmitted ? { ...errors, name: undefined } : errors,
    inputRefs,
    submitForm,
    isSaving: isRunning,
    hasFailed,
    savedIncidentId: savedDraft ? incidentId : null,
  };
}
