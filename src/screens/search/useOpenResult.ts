import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import {
  getFormCode,
  type FormTarget,
  type SearchDocument,
} from '../../domain/search/searchDocument';
import type { AppNavigation } from '../../navigation/routes';

/** Reuses an Incident Detail beneath Search, so that the stack never holds two. */
function openIncident(navigation: AppNavigation, incidentId: string): void {
  navigation.navigate('IncidentDetail', { incidentId }, { pop: true });
}

/** `periodId` is undefined when there is no incident; the target then opens in the blank preview. */
function openForm(
  navigation: AppNavigation,
  target: FormTarget,
  periodId: string | undefined,
  searchTerms: readonly string[],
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

/** Returns a function that opens a result. A label or task opens in `defaultPeriodId`. */
export function useOpenResult(
  terms: readonly string[],
  defaultPeriodId: string | undefined,
  onEditPeriod: (periodId: string) => void,
): (document: SearchDocument) => void {
  const navigation = useNavigation<AppNavigation>();

  return useCallback(
    ({ target, period }) => {
      Keyboard.dismiss();
      if (target && 'incidentId' in target) {
        openIncident(navigation, target.incidentId);
      } else if (target && 'boardTab' in target && period) {
        navigation.navigate('Board', { incidentId: period.incidentId, tab: target.boardTab });
      } else if (target) {
        openForm(navigation, target, period?.id ?? defaultPeriodId, terms);
      } else if (period) {
        onEditPeriod(period.id);
      }
    },
    [navigation, terms, defaultPeriodId, onEditPeriod],
  );
}
