import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import AppText from '../../../components/ui/AppText';
import CheckboxMark from '../../../components/ui/CheckboxMark';
import Touchable from '../../../components/ui/Touchable';
import type { ChecklistTask } from '../../../domain/template';
import { selectTaskCheck, type RunKey } from '../../../redux/checklists/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { spacing } from '../../../theme/metrics';
import type { TaskActions } from '../useTaskActions';
import TaskDetails from './TaskDetails';

interface Props {
  runKey: RunKey;
  task: ChecklistTask;
  actions: TaskActions;
}

export default function TaskRow({ runKey, task, actions }: Props): ReactElement {
  const check = useAppSelector(state => selectTaskCheck(state, runKey, task.id));
  const isChecked = check?.checked === true;

  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        accessibilityHint={task.isRecurring ? 'Recurring task' : undefined}
        onPress={() => actions.toggleTask(task)}
        style={styles.row}
      >
        <CheckboxMark isChecked={isChecked} />
        <AppText variant="bodyStrong" style={styles.text}>
          {task.text}
        </AppText>
        {task.isRecurring && (
          <View style={styles.recurringIcon}>
            <Icon name="repeat" size={16} color="textSecondary" />
          </View>
        )}
      </Touchable>
      {isChecked && (
        <TaskDetails
          runKey={runKey}
          task={task}
          check={check}
          onRepeat={() => actions.repeatTask(task)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, paddingTop: spacing.xs },
  recurringIcon: { paddingTop: spacing.sm },
});
