import { getFormCode, type FormTarget } from '../../domain/search/searchDocument';
import type { AppNavigation } from '../../navigation/routes';

/** `periodId` is undefined when there is no incident; the target then opens in the blank preview. */
export function openFormTarget(
  navigation: Pick<AppNavigation, 'navigate'>,
  target: FormTarget,
  periodId: string | undefined,
  searchTerms?: readonly string[],
): void {
  if (periodId === undefined) {
    const targetId = 'role' in target ? target.targetTaskId : target.targetFieldId;
    navigation.navigate('BlankPreview', { formCode: getFormCode(target), targetId });
  } else if ('role' in target) {
    navigation.navigate('Checklist', { periodId, ...target });
  } else {
    navigation.navigate('Worksheet', { periodId, ...target, searchTerms });
  }
}
