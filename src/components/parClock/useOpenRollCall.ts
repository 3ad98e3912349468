import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { AppNavigation, RouteParams } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLatestPeriod } from '../../redux/incidents/selectors';
import { flushChanges } from '../../redux/periodContent/thunks';
import { selectSettings } from '../../redux/settings/selectors';

/** Returns a function that opens the latest period's roll call, or undefined while it is shown. */
export function useOpenRollCall(incidentId: string): (() => void) | undefined {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<AppNavigation>();
  const { params } = useRoute<RouteProp<RouteParams>>();
  const periodId = useAppSelector(state => selectLatestPeriod(state, incidentId)?.id);
  const isRollCallMode = useAppSelector(state => selectSettings(state).isRollCallPreferred);
  const isOnPar = params !== undefined && 'templateCode' in params && params.templateCode === 'PAR';

  if (!periodId || (isOnPar && isRollCallMode && params.periodId === periodId)) {
    return undefined;
  }
  return async () => {
    Keyboard.dismiss();
    // Covering a screen closes its PDF, which can crash Android.
    await dispatch(flushChanges());
    const rollCallParams = { periodId, templateCode: 'PAR', opensRollCall: true } as const;
    // After the first tap of a double tap, this screen has lost the focus.
    if (!navigation.isFocused()) {
      return;
    }
    if (isOnPar) {
      navigation.navigate('Worksheet', rollCallParams);
    } else {
      // Back then returns to the form that the PAR interrupted.
      navigation.push('Worksheet', rollCallParams);
    }
  };
}
