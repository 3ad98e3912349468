import { useRoute, type RouteProp } from '@react-navigation/native';
import type { RouteParams } from '../../navigation/routes';

/** The period of the PAR worksheet on this screen; undefined on any other screen. */
export function useShownParPeriodId(): string | undefined {
  const { params } = useRoute<RouteProp<RouteParams>>();
  return params && 'templateCode' in params && params.templateCode === 'PAR'
    ? params.periodId
    : undefined;
}
