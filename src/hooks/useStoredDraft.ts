import { useMemo } from 'react';
import { useAppSelector, useAppStore } from '../redux/hooks';
import { selectSettings } from '../redux/settings/slice';
import { updateSettings } from '../redux/settings/thunks';

export interface StoredDraft<Draft> {
  draft: Draft;
  /** Whether the user has changed any value of `initialDraft`. */
  hasStoredDraft: boolean;
  updateDraft: (patch: Partial<Draft>) => void;
  clearDraft: () => void;
}

/**
 * Holds a form's unsubmitted input across backgrounding and restarts. Only changed values are
 * stored, so a default such as the current time is never restored stale.
 *
 * Components that pass the same `draftKey` share the draft, which must be JSON-serializable. Start
 * the key of an incident's draft with its id, so that the draft is erased with the incident.
 */
export function useStoredDraft<Draft extends object>(
  draftKey: string,
  initialDraft: Draft,
): StoredDraft<Draft> {
  const store = useAppStore();
  const storedChanges = useAppSelector(
    state => selectSettings(state).drafts[draftKey] as Partial<Draft> | undefined,
  );
  const draft = useMemo(
    () => ({ ...initialDraft, ...storedChanges }),
    [initialDraft, storedChanges],
  );

  function updateDraft(patch: Partial<Draft>): void {
    const { drafts } = selectSettings(store.getState());
    const changes = Object.entries({ ...(drafts[draftKey] ?? {}), ...patch }).filter(
      ([key, value]) => value !== initialDraft[key as keyof Draft],
    );
    if (changes.length === 0) {
      clearDraft();
    } else {
      store.dispatch(
        updateSettings({ drafts: { ...drafts, [draftKey]: Object.fromEntries(changes) } }),
      );
    }
  }

  function clearDraft(): void {
    const { [draftKey]: changes, ...otherDrafts } = selectSettings(store.getState()).drafts;
    if (changes) {
      store.dispatch(updateSettings({ drafts: otherDrafts }));
    }
  }

  return { draft, hasStoredDraft: storedChanges !== undefined, updateDraft, clearDraft };
}
