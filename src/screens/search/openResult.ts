import { getFormCode, type SearchDocument } from '../../domain/search/searchDocument';
import type { AppNavigation } from '../../navigation/routes';

/**
 * An entered value opens in its own period, and a form's own text in `currentPeriodId`. When there
 * is no incident, the form's text opens in the blank preview.
 */
export function openResult(
  navigation: Pick<AppNavigation, 'navigate'>,
  { target, period }: SearchDocument,
  currentPeriodId: string | undefined,
): void {
  const periodId = period?.id ?? currentPeriodId;
  if (periodId === undefined) {
    const targetId = 'role' in target ? target.targetTaskId : target.targetFieldId;
    navigation.navigate('BlankPreview', { formCode: getFormCode(target), targetId });
  } else if ('role' in target) {
    navigation.navigate('Checklist', { periodId, ...target });
  } else {
    navigation.navigate('Worksheet', { periodId, ...target });
  }
}
