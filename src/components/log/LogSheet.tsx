import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CHECKLIST_ROLES, type ChecklistRole } from '../../domain/formModel/template';
import { formatTime } from '../../domain/time/timestamp';
import { useLayout } from '../../hooks/useLayout';
import { moveLogEntry } from '../../redux/checklists/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLatestPeriod } from '../../redux/incidents/selectors';
import { selectDepartment } from '../../redux/settings/slice';
import { updateSettings } from '../../redux/settings/thunks';
import { getFormSummary } from '../../templates/catalog';
import { sizes, spacing } from '../../theme/metrics';
import { PeriodLoadState } from '../period/PeriodLoader';
import { useOpenPeriod } from '../period/useOpenPeriod';
import { Button, Chip, Sheet, showToast, TextField } from '../ui';
import { LOG_INPUT_LABEL, useLogDraft } from './useLogDraft';

interface Props {
  incidentId: string;
  onClose: () => void;
}

/** Logs to the user's own position in the latest period, then returns to the focused field. */
export default function LogSheet({ incidentId, onClose }: Props): ReactElement | null {
  const periodId = useAppSelector(state => selectLatestPeriod(state, incidentId)?.id);
  const { position } = useAppSelector(selectDepartment);
  const [interruptedInput] = useState(() => TextInput.State.currentlyFocusedInput());

  return periodId ? (
    <Sheet
      title="Log"
      subtitle={`${getFormSummary(position).shortTitle} · saves as you type`}
      onClose={onClose}
    >
      <LogForm periodId={periodId} interruptedInput={interruptedInput} onClose={onClose} />
    </Sheet>
  ) : null;
}

interface FormProps {
  periodId: string;
  interruptedInput: { focus(): void } | null | undefined;
  onClose: () => void;
}

function LogForm({ periodId, interruptedInput, onClose }: FormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { isLandscapePhone } = useLayout();
  const { status, retryLoad } = useOpenPeriod(periodId);
  const department = useAppSelector(selectDepartment);
  const runKey = { periodId, role: department.position };
  const draft = useLogDraft(runKey);
  const { startedAt, leadingTime, idleEntryAt } = draft;
  const logName = `${getFormSummary(runKey.role).shortTitle} log`;

  useEffect(() => () => interruptedInput?.focus(), [interruptedInput]);

  function changePosition(position: ChecklistRole): void {
    dispatch(moveLogEntry(runKey, draft.entryId, position));
    dispatch(updateSettings({ department: { ...department, position } }));
  }

  function closeWithConfirmation(loggedAt = startedAt): void {
    if (loggedAt) {
      showToast(`Logged at ${formatTime(loggedAt)} in the ${logName}.`, 'success');
    }
    onClose();
  }

  if (status !== 'loaded') {
    return <PeriodLoadState hasFailed={status === 'failed'} onRetry={retryLoad} />;
  }
  return (
    <>
      <TextField
        label={LOG_INPUT_LABEL}
        isLabelHidden
        placeholder={
          idleEntryAt
            ? `Your entry of ${formatTime(idleEntryAt)} is logged. Type the next one.`
            : LOG_INPUT_LABEL
        }
        value={draft.text}
        onChangeText={draft.changeText}
        onSubmitEditing={() => closeWithConfirmation()}
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        inputStyle={isLandscapePhone ? styles.shortInput : styles.input}
      />
      <View style={styles.row}>
        {leadingTime && (
          <Button
            label={`Log at ${formatTime(leadingTime)}`}
            variant="tinted"
            onPress={() => {
              draft.finishAtLeadingTime();
              closeWithConfirmation(leadingTime);
            }}
            isCompact={isLandscapePhone}
            style={styles.button}
          />
        )}
        <Button
          label="Add to log"
          isDisabled={!startedAt}
          onPress={() => closeWithConfirmation()}
          isCompact={isLandscapePhone}
          style={styles.button}
        />
      </View>
      <View role="group" aria-label="Position" style={styles.row}>
        {CHECKLIST_ROLES.map(role => (
          <Chip
            key={role}
            label={role}
            isOnCard
            isSelected={role === runKey.role}
            onPress={() => changePosition(role)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  input: { height: 80 },
  shortInput: { minHeight: sizes.touchTarget, height: sizes.touchTarget },
  button: { flexGrow: 1, minWidth: '40%' },
});
