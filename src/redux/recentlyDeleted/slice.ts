import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeletedItem } from '../../domain/incident/incident';

/** Last deleted first. */
const initialState: readonly DeletedItem[] = [];

const recentlyDeletedSlice = createSlice({
  name: 'recentlyDeleted',
  initialState,
  reducers: {
    deletedItemsChanged: (_state, action: PayloadAction<readonly DeletedItem[]>) => action.payload,
  },
  selectors: { selectDeletedItems: items => items },
});

export const { deletedItemsChanged } = recentlyDeletedSlice.actions;
export const { selectDeletedItems } = recentlyDeletedSlice.selectors;
export const recentlyDeletedReducer = recentlyDeletedSlice.reducer;
