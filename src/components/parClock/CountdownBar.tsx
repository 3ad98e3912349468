import type { ReactElement } from 'react';
import {
  getCountdown,
  getDueAtMs,
  isInFuture,
  type ParClock,
} from '../../domain/rollCall/parClock';
import { useNow } from '../../hooks/useNow';
import ClockBar from './ClockBar';

/** A PAR falls due at any second of a minute. */
const TICK_INTERVAL_MS = 1000;

interface Props {
  clock: ParClock;
  onPress: (() => void) | undefined;
}

export default function CountdownBar({ clock, onPress }: Props): ReactElement {
  const nowMs = useNow(TICK_INTERVAL_MS);
  const dueAtMs = getDueAtMs(clock);
  if (!clock.startedAt || dueAtMs === null) {
    // An interval typed on the form has no time to count from yet.
    return <ClockBar phase="running" text="Call a PAR to start its clock" onPress={onPress} />;
  }
  if (isInFuture(clock.startedAt, nowMs)) {
    return <ClockBar phase="lastMinute" text="Call a PAR to reset its clock" onPress={onPress} />;
  }
  return <ClockBar {...getCountdown(dueAtMs, nowMs)} onPress={onPress} />;
}
