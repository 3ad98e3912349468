import type { RootState } from '../store';

export function selectIsCharacterReported(state: RootState, character: string): boolean {
  return state.share.reportedCharacters.includes(character);
}
