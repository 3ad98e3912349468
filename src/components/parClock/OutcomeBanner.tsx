import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestOutcome } from '../../redux/rollCall/selectors';
import ScreenBanner from '../ui/ScreenBanner';
import { useOpenRollCall } from './useOpenRollCall';
import { useShownParPeriodId } from './useShownParPeriodId';

interface Props {
  incidentId: string;
}

/** Shows while the latest round has a unit that is not accounted for, except on that PAR itself. */
export default function OutcomeBanner({ incidentId }: Props): ReactElement | null {
  const outcome = useAppSelector(state => selectLatestOutcome(state, incidentId), shallowEqual);
  const openRollCall = useOpenRollCall(outcome?.periodId);
  const shownPeriodId = useShownParPeriodId();

  if (!outcome || outcome.status === 'accounted' || outcome.periodId === shownPeriodId) {
    return null;
  }
  return (
    <ScreenBanner
      tone={outcome.status === 'short' ? 'danger' : 'warning'}
      icon="users"
      title={`Last PAR: ${outcome.headline}`}
      onPress={openRollCall}
    />
  );
}
