import { useNavigation } from '@react-navigation/native';
import { getBoardTarget, type BoardTarget } from '../domain/board/kinds';
import type { IncidentSummary } from '../domain/incident/incident';
import type { Edit } from '../domain/records/edit';
import type { IncidentData } from '../domain/records/incidentData';
import { getRoundLimitError, getUnitsToCall } from '../domain/rollCall/roundEdits';
import { findOpenRound } from '../domain/rollCall/rounds';
import { formatTime, getCurrentTimestamp } from '../domain/time/timestamp';
import type { AppNavigation } from '../navigation/routes';
import { saveUndoableEdit } from '../redux/board/thunks';
import { useAppDispatch } from '../redux/hooks';
import { callPar } from '../redux/rollCall/thunks';
import type { AppThunk } from '../redux/store';
import { logError } from '../services/errorLog';
import type { ParTrigger } from './rollCall/ParReasonSheet';
import { showToast } from './ui';

/** What every part of the Board shows and edits. */
export interface BoardProps {
  incident: IncidentSummary;
  data: IncidentData;
}

type StampEvent = (
  description: string,
  writeEdit: (edit: Edit, target: BoardTarget) => void,
) => boolean;

/** Returns a function that records an event, offers Undo, and returns whether anything changed. */
export function useStampEvent(incident: IncidentSummary): StampEvent {
  const dispatch = useAppDispatch();
  return (description, writeEdit) => {
    const target = getBoardTarget(incident);
    const undoEvent = dispatch(saveUndoableEdit(target.periodId, edit => writeEdit(edit, target)));
    if (undoEvent) {
      showToast(`${description} at ${formatTime(getCurrentTimestamp())}`, 'success', {
        label: 'Undo',
        onPress: () => dispatch(undoEvent),
      });
    }
    return Boolean(undoEvent);
  };
}

/** Returns a function that dispatches a change of the incident itself, and reports its failure. */
export function useIncidentChange(): (changeIncident: AppThunk<Promise<void>>) => void {
  const dispatch = useAppDispatch();
  return changeIncident =>
    dispatch(changeIncident).catch(error => {
      logError('changeIncident', error);
      showToast('Could not save the change. Free up space and try again.', 'danger');
    });
}

interface ParControls {
  hasOpenRound: boolean;
  /** Why no round can start now. */
  startError: string | undefined;
  /** Opens the roll call, in a new round unless one is open. */
  startPar: (trigger: ParTrigger) => void;
  openRollCall: () => void;
}

export function useParControls({ incident, data }: BoardProps): ParControls {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<AppNavigation>();
  const periodId = incident.latestPeriod.id;
  const hasUnits = getUnitsToCall(data).length > 0;

  function openRollCall(): void {
    navigation.navigate('Worksheet', { periodId, templateCode: 'PAR', opensRollCall: true });
  }

  return {
    hasOpenRound: findOpenRound(data) !== undefined,
    startError: hasUnits ? getRoundLimitError(data, periodId) : 'Add units before you start a PAR.',
    startPar: trigger => {
      dispatch(callPar(periodId, trigger));
      openRollCall();
    },
    openRollCall,
  };
}
