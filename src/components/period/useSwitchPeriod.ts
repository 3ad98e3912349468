import type { OperationalPeriod } from '../../domain/incident/incident';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../redux/hooks';
import { switchPeriod } from '../../redux/incidents/thunks';
import { logError } from '../../services/errorLog';
import { showToast } from '../ui';

/** Returns a function that makes a period current, or shows a toast if that cannot be stored. */
export function useSwitchPeriod(
  onSwitched?: (periodId: string) => void,
): (period: OperationalPeriod) => void {
  const dispatch = useAppDispatch();
  const { runAction } = useAsyncAction((period: OperationalPeriod) =>
    dispatch(switchPeriod(period.id)).then(
      () => onSwitched?.(period.id),
      (error: unknown) => {
        logError('switchPeriod', error);
        showToast(`Could not switch to OP ${period.index}. Try again.`, 'danger');
      },
    ),
  );
  return runAction;
}
