import type { ReactElement } from 'react';
import { getCountdown } from '../../domain/rollCall/countdown';
import { useNow } from '../../hooks/useNow';
import ClockBar from './ClockBar';

/** A PAR falls due at any second of a minute. */
const TICK_INTERVAL_MS = 1000;

interface Props {
  dueAtMs: number;
  onPress: (() => void) | undefined;
}

export default function CountdownBar({ dueAtMs, onPress }: Props): ReactElement {
  const nowMs = useNow(TICK_INTERVAL_MS);
  return <ClockBar {...getCountdown(dueAtMs, nowMs)} onPress={onPress} />;
}
