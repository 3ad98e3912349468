import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import {
  getMissingHeadline,
  getMissingUnits,
  getMissingUnitsText,
} from '../../domain/rollCall/missingMembers';
import { getRounds } from '../../domain/rollCall/rounds';
import { getRoundHeadline } from '../../domain/rollCall/roundText';
import { useAppSelector } from '../../redux/hooks';
import { selectLatestPeriod } from '../../redux/incidents/selectors';
import { selectIncidentData } from '../../redux/records/selectors';
import type { RootState } from '../../redux/store';
import { ScreenBanner } from '../ui';
import { useOpenRollCall } from './useOpenRollCall';

interface Outcome {
  tone: 'danger' | 'warning';
  title: string;
  message?: string;
}

function selectOutcome(state: RootState, incidentId: string): Outcome | undefined {
  const data = selectIncidentData(state, incidentId);
  const units = data ? getMissingUnits(data) : [];
  if (units.length > 0) {
    return {
      tone: 'danger',
      title: getMissingHeadline(units),
      message: getMissingUnitsText(units),
    };
  }
  const round = data && getRounds(data).at(-1);
  const isInDoubt = round?.isFinished
    ? round.status === 'unconfirmed'
    : round?.status !== 'accounted';
  return round && isInDoubt
    ? { tone: 'warning', title: `Last PAR: ${getRoundHeadline(round)}` }
    : undefined;
}

/** Shows while anyone is not accounted for, except in the roll call, which says so itself. */
export default function OutcomeBanner({ incidentId }: { incidentId: string }): ReactElement | null {
  const outcome = useAppSelector(state => selectOutcome(state, incidentId), shallowEqual);
  const openRollCall = useOpenRollCall(
    useAppSelector(state => selectLatestPeriod(state, incidentId)?.id),
  );
  return outcome && openRollCall ? (
    <ScreenBanner {...outcome} icon="users" onPress={openRollCall} />
  ) : null;
}
