import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ShareState {
  /** The characters that the user has been told, since app start, print as their code points. */
  reportedCharacters: string[];
}

const initialState: ShareState = { reportedCharacters: [] };

const shareSlice = createSlice({
  name: 'share',
  initialState,
  reducers: {
    missingCharacterReported(state, action: PayloadAction<string>) {
      state.reportedCharacters.push(action.payload);
    },
  },
});

export const { missingCharacterReported } = shareSlice.actions;
export const shareReducer = shareSlice.reducer;
