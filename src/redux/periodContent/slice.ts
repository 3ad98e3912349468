import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { applyChange } from '../../domain/applyChange';
import type { Change } from '../../domain/change';
import type { PeriodContent, PeriodRecord } from '../../domain/periodContent';

/** The content of each opened period, pending changes included, keyed by period id. */
type PeriodContentState = Readonly<Record<string, PeriodContent>>;

export const contentLoaded = createAction<PeriodRecord>('periodContent/contentLoaded');
export const contentChanged = createAction<Change>('periodContent/contentChanged');
export const contentDeleted = createAction<string[]>('periodContent/contentDeleted');

/** A plain reducer: with createSlice, Immer would visit and freeze every point of every stroke. */
export function periodContentReducer(
  state: PeriodContentState = {},
  action: UnknownAction,
): PeriodContentState {
  if (contentChanged.match(action)) {
    const { periodId } = action.payload;
    const content = state[periodId];
    return content ? { ...state, [periodId]: applyChange(content, action.payload) } : state;
  }
  if (contentLoaded.match(action)) {
    const { period, content } = action.payload;
    // Loaded content is always current, so a second, concurrent load has nothing to add.
    return state[period.id] ? state : { ...state, [period.id]: content };
  }
  if (contentDeleted.match(action)) {
    return Object.fromEntries(
      Object.entries(state).filter(([periodId]) => !action.payload.includes(periodId)),
    );
  }
  return state;
}
