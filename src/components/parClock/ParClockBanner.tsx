import type { ReactElement } from 'react';
import { getParClock } from '../../domain/rollCall/parClock';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestPeriod } from '../../redux/incidents/selectors';
import { selectIncidentData } from '../../redux/records/selectors';
import CountdownBar from './CountdownBar';
import { useOpenRollCall } from './useOpenRollCall';

interface Props {
  incidentId: string;
}

/** Renders nothing without an interval or after a stop. Brings its own margins. */
export default function ParClockBanner({ incidentId }: Props): ReactElement | null {
  const clock = useAppSelector(state => {
    const data = selectIncidentData(state, incidentId);
    return data && getParClock(data);
  });
  const latestPeriodId = useAppSelector(state => selectLatestPeriod(state, incidentId)?.id);
  const openRollCall = useOpenRollCall(latestPeriodId);
  if (!clock?.intervalMinutes || clock.stoppedAt) {
    return null;
  }
  // The key refreshes the time at once: against the last tick, 20 minutes would round up to 21.
  return <CountdownBar key={clock.startedAt} clock={clock} onPress={openRollCall} />;
}
