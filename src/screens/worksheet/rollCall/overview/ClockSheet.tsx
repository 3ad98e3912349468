import type { ReactElement } from 'react';
import AppText from '../../../../components/ui/AppText';
import Button from '../../../../components/ui/Button';
import Sheet from '../../../../components/ui/Sheet';
import {
  getIntervalPatch,
  getStopClockPatch,
  isClockStopped,
  type ParClock,
} from '../../../../domain/rollCall/parClock';
import { formatDuration } from '../../../../domain/periods';
import ChoiceGrid from '../ChoiceGrid';
import { useUpdatePar } from '../useUpdatePar';
import CustomInterval from './CustomInterval';

const COMMON_INTERVALS = [10, 15, 20, 30];

interface Props {
  periodId: string;
  clock: ParClock;
  onClose: () => void;
}

export default function ClockSheet({ periodId, clock, onClose }: Props): ReactElement {
  const updatePar = useUpdatePar(periodId);
  const currentInterval = isClockStopped(clock) ? null : clock.intervalMinutes;
  const isCustom = currentInterval !== null && !COMMON_INTERVALS.includes(currentInterval);

  function saveInterval(intervalMinutes: number): void {
    updatePar(() => getIntervalPatch(clock, intervalMinutes));
    onClose();
  }

  function stopClock(): void {
    updatePar(() => getStopClockPatch(clock));
    onClose();
  }

  const stopButton = (
    <Button label="Stop PAR clock" icon="stop" variant="dangerTinted" onPress={stopClock} />
  );
  return (
    <Sheet title="PAR clock" onClose={onClose}>
      <AppText color="textSecondary">
        Choose your agency’s interval. It counts from the latest PAR. The app does not sound an
        alarm.
      </AppText>
      <ChoiceGrid
        choices={COMMON_INTERVALS}
        columnCount={2}
        selectedChoice={currentInterval}
        getLabel={formatDuration}
        onChoose={saveInterval}
      />
      <CustomInterval
        initialText={isCustom ? String(currentInterval) : ''}
        onChoose={saveInterval}
      />
      {currentInterval !== null && stopButton}
    </Sheet>
  );
}
