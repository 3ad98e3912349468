import { MAX_VALUE_LENGTH } from '../domain/formModel/worksheet';
import { getLengthError } from '../domain/incident/validation';
import { showToast } from './ui';

/** Returns true, after telling the user, when `text` is longer than a stored value may be. */
export function warnIfTooLong(subject: string, text: string): boolean {
  const lengthError = getLengthError(subject, text, MAX_VALUE_LENGTH);
  if (lengthError) {
    showToast(`${lengthError}. The new text was not added.`, 'warning');
  }
  return lengthError !== undefined;
}
