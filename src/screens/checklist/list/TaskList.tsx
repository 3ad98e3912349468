import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Divider from '../../../components/ui/Divider';
import { SHORT_DISCLAIMER } from '../../../domain/disclaimer';
import type { TemplateSection } from '../../../domain/template';
import type { RunKey } from '../../../redux/checklists/selectors';
import { getChecklistTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import TargetMarker from '../TargetMarker';
import { useScrollToView } from '../useScrollToView';
import type { TaskActions } from '../useTaskActions';
import SectionHeader from './SectionHeader';
import TaskRow from './TaskRow';

interface Props {
  runKey: RunKey;
  actions: TaskActions;
  targetTaskId?: string;
}

function TaskList({ runKey, actions, targetTaskId }: Props): ReactElement {
  const template = getChecklistTemplate(runKey.role);
  const { bottom } = useSafeAreaInsets();
  const { scrollRef, contentRef, scrollToView } = useScrollToView();

  function renderSection(section: TemplateSection): ReactElement | null {
    const tasks = template.tasks.filter(task => task.section === section.id);
    // The prefilled page header is a section without tasks.
    if (tasks.length === 0) {
      return null;
    }
    return (
      <Card key={section.id} style={styles.card}>
        <SectionHeader runKey={runKey} title={section.title} tasks={tasks} />
        {tasks.map(task => (
          <View key={task.id}>
            <Divider />
            {task.id === targetTaskId && <TargetMarker onFirstLayout={scrollToView} />}
            <TaskRow runKey={runKey} task={task} actions={actions} />
          </View>
        ))}
      </Card>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
    >
      <View ref={contentRef} collapsable={false} style={[commonStyles.column, styles.content]}>
        {template.sections.map(renderSection)}
        <AppText variant="footnote" color="textSecondary" style={styles.footnote}>
          Not every task applies to every incident. {SHORT_DISCLAIMER}
        </AppText>
      </View>
    </ScrollView>
  );
}

export default memo(TaskList);

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { gap: 0, paddingBottom: spacing.xs },
  footnote: { textAlign: 'center', paddingHorizontal: spacing.lg },
});
