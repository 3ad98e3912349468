import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { AppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { flushChanges } from '../../redux/records/editThunks';
import { selectSettings } from '../../redux/settings/selectors';
import { useShownParPeriodId } from './useShownParPeriodId';

/** Returns a function that opens the period's roll call, or undefined while it is shown. */
export function useOpenRollCall(periodId: string | undefined): (() => void) | undefined {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<AppNavigation>();
  const shownPeriodId = useShownParPeriodId();
  const isRollCallMode = useAppSelector(state => selectSettings(state).isRollCallPreferred);

  if (!periodId || (isRollCallMode && shownPeriodId === periodId)) {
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
    if (shownPeriodId) {
      navigation.navigate('Worksheet', rollCallParams);
    } else {
      // Back then returns to the form that the PAR interrupted.
      navigation.push('Worksheet', rollCallParams);
    }
  };
}
