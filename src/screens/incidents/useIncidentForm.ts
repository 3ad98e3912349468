import { useRef, useState, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import { createId } from '../../domain/id';
import type { Incident, OperationalPeriod } from '../../domain/incident';
import {
  toIncidentInput,
  toPeriodDraft,
  toPeriodInput,
  validateIncident,
  validatePeriod,
  type DraftErrors,
  type IncidentDraft,
  type PeriodDraft,
} from '../../domain/incidentValidation';
import { getDefaultPeriodRange } from '../../domain/periods';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../redux/hooks';
import { createIncident, updateIncident } from '../../redux/incidents/thunks';

const TEXT_FIELDS = ['name', 'number', 'completedBy'] as const;

type Draft = IncidentDraft & PeriodDraft;

interface IncidentForm {
  draft: Draft;
  changeDraft: (patch: Partial<Draft>) => void;
  errors: DraftErrors<Draft>;
  inputRefs: Record<(typeof TEXT_FIELDS)[number], RefObject<TextInput | null>>;
  hasUnsavedChanges: boolean;
  /** Saves a valid draft; otherwise focuses the first invalid text field. */
  submitForm: () => void;
  isSaving: boolean;
  hasFailed: boolean;
  savedIncidentId: string | null;
}

function createDraft(incident?: Incident, firstPeriod?: OperationalPeriod): Draft {
  const period = firstPeriod ?? { ...getDefaultPeriodRange(Date.now()), completedBy: null };
  return { name: incident?.name ?? '', number: incident?.number ?? '', ...toPeriodDraft(period) };
}

/** Creates an incident when `incident` is absent. */
export function useIncidentForm(
  incident?: Incident,
  firstPeriod?: OperationalPeriod,
): IncidentForm {
  const dispatch = useAppDispatch();
  // One id for the form's lifetime makes a repeated save idempotent.
  const [incidentId] = useState(() => incident?.id ?? createId());
  const [initialDraft] = useState(() => createDraft(incident, firstPeriod));
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const inputRefs = {
    name: useRef<TextInput>(null),
    number: useRef<TextInput>(null),
    completedBy: useRef<TextInput>(null),
  };
  const hasChanges = !shallowEqual(draft, initialDraft);
  const errors = { ...validateIncident(draft), ...validatePeriod(draft) };
  const { runAction, isRunning, hasFailed } = useAsyncAction(async () => {
    const args = [incidentId, toIncidentInput(draft), toPeriodInput(draft)] as const;
    if (!incident) {
      await dispatch(createIncident(...args));
    } else if (hasChanges) {
      await dispatch(updateIncident(...args));
    }
    setIsSaved(true);
  });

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
    draft,
    changeDraft: patch => setDraft({ ...draft, ...patch }),
    // An empty name is not an error until the user tries to save.
    errors: draft.name === '' && !wasSubmitted ? { ...errors, name: undefined } : errors,
    inputRefs,
    hasUnsavedChanges: !isSaved && hasChanges,
    submitForm,
    isSaving: isRunning,
    hasFailed,
    savedIncidentId: isSaved ? incidentId : null,
  };
}
