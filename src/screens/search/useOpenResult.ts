import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/ui';
import {
  getFormCode,
  type FormTarget,
  type SearchDocument,
} from '../../domain/search/searchDocument';
import type { AppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { loadPeriods } from '../../redux/incidents/thunks';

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
  const dispatch = useAppDispatch();

  return useCallback(
    ({ target, period }) => {
      Keyboard.dismiss();
      if (target && 'incidentId' in target) {
        openIncident(navigation, target.incidentId);
      } else if (target) {
        openForm(navigation, target, period?.id ?? defaultPeriodId, terms);
      } else if (period) {
        dispatch(loadPeriods(period.incidentId)).then(
          () => onEditPeriod(period.id),
          () => showToast('Could not open this period — try again', 'danger'),
        );
      }
    },
    [dispatch, navigation, terms, defaultPeriodId, onEditPeriod],
  );
}
