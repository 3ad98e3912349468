import type { ReactElement } from 'react';
import type { Edit } from '../../domain/records/edit';
import { setParInterval, stopParClock, type ParClock } from '../../domain/rollCall/parClock';
import { formatDuration } from '../../domain/time/duration';
import { formatTime } from '../../domain/time/timestamp';
import { useAppDispatch } from '../../redux/hooks';
import { saveEdit } from '../../redux/records/editThunks';
import MinutesPicker from '../MinutesPicker';
import { AppText, Button, Sheet } from '../ui';

export const ALERT_NOTICE = 'Alerts work only while the app is open, and make no sound.';

export function getClockTitle({ intervalMinutes, stoppedAt }: ParClock): string {
  if (intervalMinutes === null) {
    return 'Set a PAR interval';
  }
  return stoppedAt
    ? 'Clock stopped until the next PAR'
    : `PAR every ${formatDuration(intervalMinutes)}`;
}

interface Props {
  periodId: string;
  clock: ParClock;
  onClose: () => void;
}

export default function ParClockSheet({ periodId, clock, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const currentInterval = clock.stoppedAt ? null : clock.intervalMinutes;
  const origin = clock.startedAt ? formatTime(clock.startedAt) : 'now';

  function saveClock(writeClock: (edit: Edit) => void): void {
    dispatch(saveEdit(periodId, writeClock));
    onClose();
  }

  return (
    <Sheet title="PAR clock" onClose={onClose}>
      <AppText color="textSecondary">
        {`Choose your agency’s interval. It counts from ${origin}, then from each PAR. ${ALERT_NOTICE}`}
      </AppText>
      <MinutesPicker
        noun="interval"
        minutes={currentInterval}
        onChoose={minutes => saveClock(edit => setParInterval(edit, periodId, minutes))}
      />
      {currentInterval !== null && (
        <Button
          label="Stop PAR clock"
          icon="stop"
          variant="dangerTinted"
          onPress={() => saveClock(edit => stopParClock(edit, periodId))}
        />
      )}
    </Sheet>
  );
}
