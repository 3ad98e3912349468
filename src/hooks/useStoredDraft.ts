import { useAppSelector, useAppStore } from '../redux/hooks';
import { selectSettings } from '../redux/settings/selectors';
import { updateSettings } from '../redux/settings/thunks';

interface StoredDraft<Draft> {
  /** `initialDraft` until the first update, and again after `clearDraft`. */
  draft: Draft;
  hasStoredDraft: boolean;
  updateDraft: (patch: Partial<Draft>) => void;
  clearDraft: () => void;
}

/**
 * Holds a form's unsubmitted input across backgrounding and restarts. Components that pass the same
 * `draftKey` share the draft, which must be JSON-serializable. Start the key of an incident's draft
 * with its id, so that the draft is erased with the incident.
 */
export function useStoredDraft<Draft extends object>(
  draftKey: string,
  initialDraft: Draft,
): StoredDraft<Draft> {
  const store = useAppStore();
  const storedDraft = useAppSelector(
    state => selectSettings(state).drafts[draftKey] as Draft | undefined,
  );

  function updateDraft(patch: Partial<Draft>): void {
    const { drafts } = selectSettings(store.getState());
    const draft = { ...(drafts[draftKey] ?? initialDraft), ...patch };
    store.dispatch(updateSettings({ drafts: { ...drafts, [draftKey]: draft } }));
  }

  function clearDraft(): void {
    const { [draftKey]: draft, ...otherDrafts } = selectSettings(store.getState()).drafts;
    if (draft) {
      store.dispatch(updateSettings({ drafts: otherDrafts }));
    }
  }

  return {
    draft: storedDraft ?? initialDraft,
    hasStoredDraft: storedDraft !== undefined,
    updateDraft,
    clearDraft,
  };
}
