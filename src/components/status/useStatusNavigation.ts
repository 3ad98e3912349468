import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useContext } from 'react';
import { Keyboard } from 'react-native';
import type { StatusItem } from '../../domain/status/statusItems';
import { formatTime, getCurrentTimestamp } from '../../domain/time/timestamp';
import type { AppNavigation, RouteParams } from '../../navigation/routes';
import { useAppStore } from '../../redux/hooks';
import { selectLatestPeriod } from '../../redux/incidents/selectors';
import { findOrAddMayday } from '../../redux/mayday/thunks';
import { acknowledgeAlarm } from '../../redux/status/alarms';
import { logError } from '../../services/errorLog';
import { useNavigateAfterFlush } from '../formPage/screenLifecycle';
import { RecoveryContext } from '../StorageBanner';
import { showToast } from '../ui';

interface StatusNavigation {
  /** Returns to the open Mayday, or else stamps a new one and opens it. */
  openMayday: () => Promise<void>;
  /** Acknowledges the item's alarm, and opens the screen on which the item is resolved. */
  openItem: (item: StatusItem) => void;
}

export function useStatusNavigation(incidentId: string): StatusNavigation {
  const { dispatch, getState } = useAppStore();
  const navigation = useNavigation<AppNavigation>();
  const { params } = useRoute<RouteProp<RouteParams>>();
  const navigateAfterFlush = useNavigateAfterFlush();
  const openRecovery = useContext(RecoveryContext);

  function showMayday(maydayId: string): void {
    navigation.navigate('Mayday', { incidentId, maydayId }, { pop: true });
  }

  function showWorksheet(target: RouteParams['Worksheet']): void {
    if (params && 'templateCode' in params && params.templateCode === target.templateCode) {
      navigation.navigate('Worksheet', target);
    } else {
      // Back then returns to the form that the alert interrupted.
      navigation.push('Worksheet', target);
    }
  }

  function showItem({ kind, record }: StatusItem): void {
    if (kind === 'elapsed' || kind === 'closed') {
      navigation.navigate('Board', { incidentId }, { pop: true });
    } else if (kind === 'mayday') {
      showMayday(record!.id);
    } else if (kind === 'damaged') {
      openRecovery?.();
    } else if (kind === 'turnBack') {
      const { periodId, position } = record!;
      showWorksheet({ periodId, templateCode: 'CW-H', targetFieldId: `entryLog.${position}.out` });
    } else {
      const periodId = selectLatestPeriod(getState(), incidentId)!.id;
      showWorksheet({ periodId, templateCode: 'PAR', opensRollCall: true });
    }
  }

  async function openMayday(): Promise<void> {
    const timeText = formatTime(getCurrentTimestamp());
    Keyboard.dismiss();
    try {
      const maydayId = await dispatch(findOrAddMayday(incidentId));
      if (maydayId) {
        await navigateAfterFlush(() => showMayday(maydayId));
      }
    } catch (error) {
      logError('openMayday', error);
      showToast(`Could not record the Mayday at ${timeText}. Tap Mayday again.`, 'danger');
    }
  }

  function openItem(item: StatusItem): void {
    Keyboard.dismiss();
    dispatch(acknowledgeAlarm(incidentId, item));
    navigateAfterFlush(() => showItem(item));
  }

  return { openMayday, openItem };
}
