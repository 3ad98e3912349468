import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  canStrikeOut,
  correctTime,
  isMaydayDeclaration,
  restoreTime,
  strikeOutTime,
} from '../../domain/records/corrections';
import { findRecord } from '../../domain/records/incidentData';
import {
  readRecordedTime,
  type RecordedTime,
  type TimeTarget,
} from '../../domain/records/timeHistory';
import {
  formatDateTime,
  formatTime,
  isSameMinute,
  type Timestamp,
} from '../../domain/time/timestamp';
import { formatTimeRelativeTo } from '../../domain/time/timeText';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { saveEdit } from '../../redux/records/editThunks';
import { selectDataOfPeriod } from '../../redux/records/selectors';
import { spacing } from '../../theme/metrics';
import { AppText, Button, ConfirmDialog, Sheet, showToast } from '../ui';
import TimeEditor from './TimeEditor';

interface Props extends TimeTarget {
  /** What happened at the time: "Gas off". */
  description: string;
  onClose: () => void;
}

/** Corrects, strikes out or restores one recorded time. Renders nothing if the value is no time. */
export default function TimeCorrectionSheet(props: Props): ReactElement | null {
  const { recordKey, valueKey, struckRevisionId } = props;
  const record = useAppSelector(state => {
    const data = selectDataOfPeriod(state, recordKey.periodId);
    return data && findRecord(data, recordKey);
  });
  const time = record && readRecordedTime(record, valueKey, struckRevisionId);
  if (!time) {
    return null;
  }
  return time.struckOutAt ? (
    <RestoreSheet {...props} time={time} />
  ) : (
    <EditSheet {...props} time={time} />
  );
}

interface SheetProps extends Props {
  time: RecordedTime;
}

function RestoreSheet({ time, description, onClose, ...target }: SheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const struckOutText = formatTimeRelativeTo(time.struckOutAt!, time.at);

  function restoreEntry(): void {
    dispatch(saveEdit(target.recordKey.periodId, edit => restoreTime(edit, target)));
    onClose();
  }

  return (
    <Sheet
      title="Struck out"
      subtitle={description}
      onClose={onClose}
      footer={<Button label="Restore" icon="undo" onPress={restoreEntry} />}
    >
      <AppText variant="title" color="textSecondary" style={styles.struckTime}>
        {formatDateTime(time.at)}
      </AppText>
      <AppText color="textSecondary">
        {`Struck out at ${struckOutText}. It stays on the record, and counts again once you restore it.`}
      </AppText>
    </Sheet>
  );
}

function EditSheet({ time, description, onClose, ...target }: SheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [newTime, setNewTime] = useState<Timestamp | null>(time.at);
  const [isConfirming, setIsConfirming] = useState(false);
  const { periodId } = target.recordKey;
  const originalText = formatTimeRelativeTo(time.originalAt ?? time.at, time.at);

  function saveTime(): void {
    if (newTime && !isSameMinute(newTime, time.at)) {
      dispatch(saveEdit(periodId, edit => correctTime(edit, target, newTime)));
    }
    onClose();
  }

  function strikeOutEntry(): void {
    dispatch(saveEdit(periodId, edit => strikeOutTime(edit, target)));
    showToast('Struck out. You can restore it from the timeline.');
    onClose();
  }

  const buttons = (
    <View style={styles.buttons}>
      {canStrikeOut(target) && (
        <Button
          label="Strike out"
          variant="secondary"
          onPress={isMaydayDeclaration(target) ? () => setIsConfirming(true) : strikeOutEntry}
          style={styles.button}
        />
      )}
      <Button
        label={newTime ? `Use ${formatTime(newTime)}` : 'Use time'}
        isDisabled={!newTime}
        onPress={saveTime}
        style={styles.button}
      />
    </View>
  );

  return (
    <>
      <Sheet title="Correct the time" subtitle={description} onClose={onClose} footer={buttons}>
        <TimeEditor
          initialTime={time.at}
          hint={`The record also keeps the time it was entered, ${originalText}.`}
          onChange={setNewTime}
        />
      </Sheet>
      {isConfirming && (
        <ConfirmDialog
          title="Strike out this Mayday?"
          message={`${description}\n\nIts alert ends. Do this only if it was declared by mistake.`}
          confirmLabel="Strike out"
          onConfirm={strikeOutEntry}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  struckTime: { textDecorationLine: 'line-through' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
