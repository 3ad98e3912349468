import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { AppText, Badge, Card, Divider, LazyScrollView } from '../../../components/ui';
import { countTasks } from '../../../domain/activityLog/tasks';
import { SHORT_DISCLAIMER } from '../../../domain/formModel/disclaimer';
import type {
  ChecklistTask,
  ChecklistTemplate,
  TemplateSection,
} from '../../../domain/formModel/template';
import { selectRun } from '../../../redux/checklists/selectors';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { useAppSelector } from '../../../redux/hooks';
import { getChecklistTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { useScrollToView } from '../useScrollToView';
import TargetMarker from './TargetMarker';
import TaskRow from './TaskRow';

interface Props {
  runKey: RunKey;
  onToggleTask: (task: ChecklistTask) => void;
  targetTaskId?: string;
}

interface TaskSection extends TemplateSection {
  tasks: ChecklistTask[];
}

/** Omits the prefilled page header, which is a section without tasks. */
function getTaskSections({ sections, tasks }: ChecklistTemplate): TaskSection[] {
  return sections
    .map(section => ({ ...section, tasks: tasks.filter(task => task.section === section.id) }))
    .filter(section => section.tasks.length > 0);
}

function TaskList({ runKey, onToggleTask, targetTaskId }: Props): ReactElement {
  const sections = getTaskSections(getChecklistTemplate(runKey.role));
  const targetIndex = sections.findIndex(({ tasks }) =>
    tasks.some(({ id }) => id === targetTaskId),
  );
  const { bottom } = useSafeAreaInsets();
  const { scrollRef, contentRef, scrollToView } = useScrollToView();

  function renderSection({ id, title, tasks }: TaskSection): ReactElement {
    return (
      <Card key={id} style={styles.card}>
        <SectionHeader runKey={runKey} title={title} tasks={tasks} />
        {tasks.map(task => (
          <View key={task.id}>
            <Divider />
            {task.id === targetTaskId && <TargetMarker onFirstLayout={scrollToView} />}
            <TaskRow runKey={runKey} task={task} onToggleTask={onToggleTask} />
          </View>
        ))}
      </Card>
    );
  }

  return (
    <LazyScrollView
      batchSize={1}
      // The section after the target's lets the target scroll to the top.
      initialCount={targetIndex === -1 ? 1 : targetIndex + 2}
      scrollRef={scrollRef}
      contentRef={contentRef}
      contentStyle={[commonStyles.column, styles.content, { paddingBottom: bottom + spacing.lg }]}
    >
      {sections.map(renderSection)}
      <AppText variant="footnote" color="textSecondary" style={styles.footnote}>
        Not every task applies to every incident. {SHORT_DISCLAIMER}
      </AppText>
    </LazyScrollView>
  );
}

export default memo(TaskList);

interface HeaderProps {
  runKey: RunKey;
  title: string;
  tasks: readonly ChecklistTask[];
}

function SectionHeader({ runKey, title, tasks }: HeaderProps): ReactElement {
  const { checkedCount, totalCount } = useAppSelector(
    state => countTasks(tasks, selectRun(state, runKey)),
    shallowEqual,
  );
  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${checkedCount} of ${totalCount} checked`}
      style={styles.header}
    >
      <AppText variant="heading" style={commonStyles.fill}>
        {title}
      </AppText>
      <Badge label={`${checkedCount}/${totalCount}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { gap: 0, paddingBottom: spacing.xs },
  footnote: { textAlign: 'center', paddingHorizontal: spacing.lg },
});
