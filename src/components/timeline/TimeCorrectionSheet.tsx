import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  canStrikeOut,
  correctTime,
  isMaydayDeclaration,
  restoreTime,
  strikeOutTime,
} from '../../domain/records/corrections';
import type { Edit } from '../../domain/records/edit';
import { findRecord } from '../../domain/records/incidentData';
import {
  formatTimeRelativeTo,
  readRecordedTime,
  type RecordedTime,
  type TimeTarget,
} from '../../domain/records/timeHistory';
import { formatDateTime, formatTime, isSameMinute, type Timestamp } from '../../domain/timestamp';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { saveEdit } from '../../redux/records/editThunks';
import { selectDataOfPeriod } from '../../redux/records/selectors';
import { spacing } from '../../theme/metrics';
import { AppText, Button, ConfirmDialog, Sheet, showToast } from '../ui';
import TimeEditor, { useTimeDraft } from './TimeEditor';

interface Props extends TimeTarget {
  /** What happened at the time: "Gas off". */
  description: string;
  onClose: () => void;
}

/** Corrects, strikes out or restores one recorded time. Renders nothing if the value is no time. */
export default function TimeCorrectionSheet(props: Props): ReactElement | null {
  const { description, onClose, ...target } = props;
  const { recordKey, valueKey, struckRevisionId } = target;
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const record = useAppSelector(state => {
    const data = selectDataOfPeriod(state, recordKey.periodId);
    return data && findRecord(data, recordKey);
  });
  const time = record && readRecordedTime(record, valueKey, struckRevisionId);
  if (!time) {
    return null;
  }

  function saveAndClose(writeEdit: (edit: Edit) => void): void {
    dispatch(saveEdit(recordKey.periodId, writeEdit));
    onClose();
  }

  function strikeOut(): void {
    saveAndClose(edit => strikeOutTime(edit, target));
    showToast('Struck out. It stays on the timeline, where you can restore it.');
  }

  return (
    <>
      <Sheet
        title={time.struckOutAt ? 'Struck out' : 'Correct the time'}
        subtitle={description}
        onClose={onClose}
      >
        {time.struckOutAt ? (
          <>
            <AppText variant="title" color="textSecondary" style={styles.struckTime}>
              {formatDateTime(time.at)}
            </AppText>
            <AppText color="textSecondary">
              {`Struck out at ${formatTimeRelativeTo(time.struckOutAt, time.at)}. It stays on the record, and counts again once you restore it.`}
            </AppText>
            <Button
              label="Restore"
              icon="undo"
              onPress={() => saveAndClose(edit => restoreTime(edit, target))}
            />
          </>
        ) : (
          <CorrectionForm
            time={time}
            onCorrect={at => saveAndClose(edit => correctTime(edit, target, at))}
            onStrikeOut={isMaydayDeclaration(target) ? () => setIsConfirming(true) : strikeOut}
            hasStrikeOut={canStrikeOut(target)}
          />
        )}
      </Sheet>
      {isConfirming && (
        <ConfirmDialog
          title="Strike out this Mayday?"
          message={`${description}\n\nIts alert ends. Do this only if it was declared by mistake.`}
          confirmLabel="Strike out"
          onConfirm={strikeOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface FormProps {
  time: RecordedTime;
  hasStrikeOut: boolean;
  onCorrect: (at: Timestamp) => void;
  onStrikeOut: () => void;
}

function CorrectionForm({ time, hasStrikeOut, onCorrect, onStrikeOut }: FormProps): ReactElement {
  const timeDraft = useTimeDraft(time.at);
  const newTime = timeDraft.time;
  const originalText = formatTimeRelativeTo(time.originalAt ?? time.at, time.at);
  return (
    <>
      <TimeEditor
        {...timeDraft}
        hint={`The record also keeps the time it was entered, ${originalText}.`}
      />
      <View style={styles.buttons}>
        {hasStrikeOut && (
          <Button
            label="Strike out"
            variant="secondary"
            onPress={onStrikeOut}
            style={styles.button}
          />
        )}
        <Button
          label={newTime ? `Use ${formatTime(newTime)}` : 'Use this time'}
          isDisabled={!newTime}
          onPress={() => onCorrect(isSameMinute(newTime!, time.at) ? time.at : newTime!)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  struckTime: { textDecorationLine: 'line-through' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
