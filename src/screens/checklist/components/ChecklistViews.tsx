import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import KeepMountedView from '../../../components/formPage/KeepMountedView';
import type { ChecklistTask } from '../../../domain/formModel/template';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { useLayout } from '../../../hooks/useLayout';
import { selectTaskCheck } from '../../../redux/checklists/selectors';
import type { ChecklistTarget } from '../../../domain/search/searchDocument';
import { checkTask } from '../../../redux/checklists/thunks';
import { useAppStore } from '../../../redux/hooks';
import { commonStyles } from '../../../theme/commonStyles';
import ChecklistProgress from './ChecklistProgress';
import ChecklistForm from './ChecklistForm';
import TaskList from './TaskList';
import LogView from './LogView';
import UncheckDialog from './UncheckDialog';

export type ChecklistView = 'list' | 'form' | 'log';

interface Props {
  runKey: RunKey;
  view: ChecklistView;
  target?: ChecklistTarget;
  onOpenList: () => void;
}

/** The List and Form views stay mounted when covered, so each keeps its scroll position or zoom. */
export default function ChecklistViews(props: Props): ReactElement {
  const { runKey, view, target, onOpenList } = props;
  const { isTablet, isLandscape } = useLayout();
  const [taskToUncheck, setTaskToUncheck] = useState<ChecklistTask | null>(null);
  const store = useAppStore();
  const [isTypingLogEntry, setIsTypingLogEntry] = useState(false);
  // Unmounting the log in a rotation would make a partly typed entry immutable.
  const isLogBesideList = view === 'list' && ((isTablet && isLandscape) || isTypingLogEntry);

  const toggleTask = useCallback(
    (task: ChecklistTask) => {
      const check = selectTaskCheck(store.getState(), runKey, task.id);
      if (check?.checked || check?.isNotApplicable) {
        setTaskToUncheck(task);
      } else {
        store.dispatch(checkTask(runKey, task.id));
      }
    },
    [store, runKey],
  );

  return (
    <View style={commonStyles.fill}>
      <KeepMountedView isHidden={view !== 'list'}>
        <View style={styles.columns}>
          <View style={styles.taskColumn}>
            <ChecklistProgress runKey={runKey} />
            <TaskList
              runKey={runKey}
              onToggleTask={toggleTask}
              targetTaskId={target?.targetTaskId}
            />
          </View>
          {isLogBesideList && <LogView runKey={runKey} onTypingChange={setIsTypingLogEntry} />}
        </View>
      </KeepMountedView>
      <KeepMountedView isHidden={view !== 'form'}>
        <ChecklistProgress runKey={runKey} />
        <ChecklistForm runKey={runKey} onToggleTask={toggleTask} onOpenList={onOpenList} />
      </KeepMountedView>
      {view === 'log' && (
        <LogView
          runKey={runKey}
          targetEntryId={target?.targetLogEntryId}
          targetsOfficer={target?.targetsOfficer}
        />
      )}
      {taskToUncheck && (
        <UncheckDialog
          runKey={runKey}
          task={taskToUncheck}
          onClose={() => setTaskToUncheck(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  taskColumn: { flex: 1.4 },
});
