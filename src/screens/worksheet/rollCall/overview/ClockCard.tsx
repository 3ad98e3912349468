import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import {
  AppText,
  Button,
  Card,
  IconTile,
  ListRow,
  Sheet,
  TextField,
} from '../../../../components/ui';
import { formatDuration } from '../../../../domain/periods';
import type { Edit } from '../../../../domain/records/edit';
import {
  INTERVAL_ERROR,
  parseInterval,
  setParInterval,
  stopParClock,
  type ParClock,
} from '../../../../domain/rollCall/parClock';
import { formatTime } from '../../../../domain/timestamp';
import { useAppDispatch } from '../../../../redux/hooks';
import { saveEdit } from '../../../../redux/records/editThunks';
import ChoiceGrid from '../ChoiceGrid';

const COMMON_INTERVALS = [10, 15, 20, 30];

const ALERT_NOTICE = 'Alerts work only while the app is open, and make no sound.';

interface Props {
  periodId: string;
  clock: ParClock;
}

function getClockTitle({ intervalMinutes, stoppedAt }: ParClock): string {
  if (intervalMinutes === null) {
    return 'Set a PAR interval';
  }
  return stoppedAt
    ? 'Clock stopped until the next PAR'
    : `PAR every ${formatDuration(intervalMinutes)}`;
}

export default function ClockCard(props: Props): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow
        title={getClockTitle(props.clock)}
        subtitle={ALERT_NOTICE}
        leading={<IconTile icon="clock" />}
        trailing={<Icon name="chevronRight" size={18} color="textSecondary" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ClockSheet {...props} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

function ClockSheet({ periodId, clock, onClose }: Props & { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const currentInterval = clock.stoppedAt ? null : clock.intervalMinutes;
  const isCustom = currentInterval !== null && !COMMON_INTERVALS.includes(currentInterval);
  const origin = clock.startedAt ? formatTime(clock.startedAt) : 'now';

  function saveClock(writeClock: (edit: Edit) => void): void {
    dispatch(saveEdit(periodId, writeClock));
    onClose();
  }

  function saveInterval(intervalMinutes: number): void {
    saveClock(edit => setParInterval(edit, periodId, intervalMinutes));
  }

  return (
    <Sheet title="PAR clock" onClose={onClose}>
      <AppText color="textSecondary">
        {`Choose your agency’s interval. It counts from ${origin}, then from each PAR. ${ALERT_NOTICE}`}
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

interface CustomIntervalProps {
  initialText: string;
  onChoose: (intervalMinutes: number) => void;
}

function CustomInterval({ initialText, onChoose }: CustomIntervalProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const intervalMinutes = parseInterval(text);

  function submitInterval(): void {
    if (intervalMinutes === null) {
      setIsErrorShown(true);
    } else {
      onChoose(intervalMinutes);
    }
  }

  return (
    <TextField
      label="Other interval, minutes"
      value={text}
      error={isErrorShown && intervalMinutes === null ? INTERVAL_ERROR : null}
      keyboardType="number-pad"
      onChangeText={setText}
      onSubmitEditing={submitInterval}
      trailing={<Button label="Set interval" variant="tinted" isCompact onPress={submitInterval} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
