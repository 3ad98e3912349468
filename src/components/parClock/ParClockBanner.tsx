import type { ReactElement } from 'react';
import { isClockStopped } from '../../domain/rollCall/parClock';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestPeriod } from '../../redux/incidents/selectors';
import ScreenBanner from '../ui/ScreenBanner';
import CountdownBar from './CountdownBar';
import { useOpenRollCall } from './useOpenRollCall';
import { useParClock } from './useParClock';

interface Props {
  incidentId: string;
}

/** Renders nothing without an interval or after a stop. Brings its own margins. */
export default function ParClockBanner({ incidentId }: Props): ReactElement | null {
  const { clock, hasFailed, retryRead } = useParClock(incidentId);
  const latestPeriodId = useAppSelector(state => selectLatestPeriod(state, incidentId)?.id);
  const openRollCall = useOpenRollCall(latestPeriodId);

  if (hasFailed) {
    return (
      <ScreenBanner
        tone="warning"
        icon="alert"
        title="Could not read the PAR clock"
        action={{ label: 'Retry', onPress: retryRead }}
      />
    );
  }
  if (!clock?.intervalMinutes || isClockStopped(clock)) {
    return null;
  }
  // The key refreshes the time at once: against the last tick, 20 minutes would round up to 21.
  return <CountdownBar key={clock.startedAt} clock={clock} onPress={openRollCall} />;
}
