import type { ReactElement } from 'react';
import { getDueAtMs, isClockStopped } from '../../domain/rollCall/parClock';
import ScreenBanner from '../ui/ScreenBanner';
import ClockBar from './ClockBar';
import CountdownBar from './CountdownBar';
import { useOpenRollCall } from './useOpenRollCall';
import { useParClock } from './useParClock';

interface Props {
  incidentId: string;
}

/** Renders nothing without an interval or after a stop. Brings its own margins. */
export default function ParClockBanner({ incidentId }: Props): ReactElement | null {
  const { clock, hasFailed, retryRead } = useParClock(incidentId);
  const openRollCall = useOpenRollCall(incidentId);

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
  const dueAtMs = getDueAtMs(clock);
  if (dueAtMs === null) {
    // An interval typed on the form has no time to count from yet.
    return <ClockBar phase="running" text="Call a PAR to start its clock" onPress={openRollCall} />;
  }
  // The key refreshes the time at once: against the last tick, 20 minutes would round up to 21.
  return <CountdownBar key={dueAtMs} dueAtMs={dueAtMs} onPress={openRollCall} />;
}
