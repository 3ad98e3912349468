import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/ui/Badge';
import Button from '../../../components/ui/Button';
import Sheet from '../../../components/ui/Sheet';
import AppText from '../../../components/ui/AppText';
import { formatCheckedAt, getOccurrenceCount } from '../../../domain/activityLog/checkTime';
import type { TaskCheck } from '../../../domain/checklist';
import type { ChecklistTask } from '../../../domain/template';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectRun, type RunKey } from '../../../redux/checklists/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { sizes, spacing } from '../../../theme/metrics';
import NoteBubble from '../NoteBubble';
import NoteInput from './NoteInput';
import TaskLink from './TaskLink';

interface Props {
  runKey: RunKey;
  task: ChecklistTask;
  check: TaskCheck;
  onRepeat: () => void;
}

/** What a checked task shows under its text: the time, the note and their actions. */
export default function TaskDetails({ runKey, task, check, onRepeat }: Props): ReactElement {
  const [isEditingNote, setIsEditingNote] = useState(false);
  const timeText = useAppSelector(state => formatCheckedAt(selectRun(state, runKey), task.id));
  const occurrenceCount = useAppSelector(state =>
    task.isRecurring ? getOccurrenceCount(selectRun(state, runKey), task.id) : 1,
  );
  const occurrenceText = occurrenceCount > 1 ? `Logged ${occurrenceCount} times` : 'Logged once';
  useAnnouncement(occurrenceText);
  const closeNote = (): void => setIsEditingNote(false);

  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <Badge tone="success" label={timeText} />
        <TaskLink
          icon="pencil"
          label={check.note ? 'Edit note' : 'Add note'}
          taskText={task.text}
          onPress={() => setIsEditingNote(true)}
        />
      </View>
      {check.note !== null && (
        <View style={styles.block}>
          <NoteBubble text={check.note} />
        </View>
      )}
      {task.isRecurring && (
        <View style={[styles.row, styles.block]}>
          <Button label="Log again" icon="repeat" variant="tinted" isCompact onPress={onRepeat} />
          <AppText variant="caption" color="textSecondary">
            {occurrenceText}
          </AppText>
        </View>
      )}
      {isEditingNote && (
        <Sheet
          title={task.text}
          onClose={closeNote}
          footer={<Button label="Done" isCompact onPress={closeNote} />}
        >
          <NoteInput runKey={runKey} check={check} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { marginLeft: sizes.checkbox + spacing.md, marginTop: -spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  block: { marginBottom: spacing.md },
});
