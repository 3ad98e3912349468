import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { subscribeToTicks } from '../../hooks/useNow';
import type { RouteParams } from '../../navigation/routes';
import { useAppStore } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { acknowledgeAlarm, loadActiveIncidents, selectAlarms } from '../../redux/status/alarms';
import type { RootState } from '../../redux/store';
import { logError } from '../../services/errorLog';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../ui';
import { STATUS_TICK_MS } from './useStatusItems';

function selectRouteIncidentId(
  state: RootState,
  params: RouteParams[keyof RouteParams] = {},
): string | undefined {
  if ('periodId' in params) {
    return selectPeriod(state, params.periodId)?.incidentId;
  }
  return 'incidentId' in params ? params.incidentId : undefined;
}

/**
 * Vibrates when a PAR or a turn-back falls due, and each minute until it is acknowledged. A toast
 * names the alarm unless the current screen belongs to its incident, and so shows it in red.
 */
export function useAlarms(navigationRef: NavigationContainerRefWithCurrent<RouteParams>): void {
  const store = useAppStore();
  const services = useServices();

  useEffect(() => {
    store.dispatch(loadActiveIncidents()).catch(error => logError('loadActiveIncidents', error));
  }, [store]);

  useEffect(() => {
    let signaledMinutesById = new Map<string, number>();
    return subscribeToTicks(services.systemEvents, STATUS_TICK_MS, nowMs => {
      const alarms = selectAlarms(store.getState(), nowMs);
      const dueAlarms = alarms.filter(
        ({ id, overdueMinutes }) => signaledMinutesById.get(id) !== overdueMinutes,
      );
      signaledMinutesById = new Map(alarms.map(({ id, overdueMinutes }) => [id, overdueMinutes]));
      if (dueAlarms.length > 0) {
        services.vibrate();
      }
      const route = navigationRef.current?.getCurrentRoute();
      const shownIncidentId = selectRouteIncidentId(store.getState(), route?.params);
      const offScreenAlarm = dueAlarms.find(({ incident }) => incident.id !== shownIncidentId);
      if (offScreenAlarm) {
        const { incident, item } = offScreenAlarm;
        showToast(`${item.title} · ${incident.name}`, 'danger', {
          label: 'Acknowledge',
          onPress: () => store.dispatch(acknowledgeAlarm(incident.id, item)),
        });
      }
    });
  }, [store, services, navigationRef]);
}
