import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import { AppText, CheckboxMark, IconTile, showToast, Touchable } from '../../../components/ui';
import type { ChecklistTask } from '../../../domain/formModel/template';
import { selectTaskCheck } from '../../../redux/checklists/selectors';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { markNotApplicable, uncheckTask } from '../../../redux/checklists/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { sizes, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import TaskDetails from './TaskDetails';

interface Props {
  runKey: RunKey;
  task: ChecklistTask;
  onToggleTask: (task: ChecklistTask) => void;
}

function TaskRow({ runKey, task, onToggleTask }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const check = useAppSelector(state => selectTaskCheck(state, runKey, task.id));
  const { checked = false, isNotApplicable = false } = check ?? {};
  const isOpen = !checked && !isNotApplicable;

  function excludeTask(): void {
    dispatch(markNotApplicable(runKey, task.id));
    showToast('Marked not applicable', 'accent', {
      label: 'Undo',
      onPress: () => dispatch(uncheckTask(runKey, task.id)),
    });
  }

  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        accessibilityHint={task.isRecurring ? 'Recurring task' : undefined}
        onPress={() => onToggleTask(task)}
        style={styles.row}
      >
        {isNotApplicable ? (
          <IconTile icon="minus" tone="neutral" size={sizes.checkbox} />
        ) : (
          <CheckboxMark isChecked={checked} />
        )}
        <AppText
          variant="bodyStrong"
          color={isNotApplicable ? 'textSecondary' : 'text'}
          style={styles.text}
        >
          {task.text}
        </AppText>
        {task.isRecurring && (
          <View style={styles.recurringIcon}>
            <Icon name="repeat" size={16} color="textSecondary" />
          </View>
        )}
      </Touchable>
      {isOpen && (
        <Touchable
          aria-label="Not applicable"
          accessibilityHint={task.text}
          onPress={excludeTask}
          style={styles.notApplicableButton}
        >
          <AppText variant="caption" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            N/A
          </AppText>
        </Touchable>
      )}
      {check && !isOpen && <TaskDetails runKey={runKey} task={task} check={check} />}
    </>
  );
}

export default memo(TaskRow);

const styles = StyleSheet.create({
  // The margin stays when the N/A button goes, so that a check does not rewrap the text.
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginRight: sizes.touchTarget - spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, paddingTop: spacing.xs },
  recurringIcon: { paddingTop: spacing.sm },
  notApplicableButton: {
    position: 'absolute',
    top: spacing.xs,
    right: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
