import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import type { IconName } from '../../../components/icons/iconPaths';
import TimeCorrectionSheet from '../../../components/timeline/TimeCorrectionSheet';
import { AppText, Badge, Button, Touchable } from '../../../components/ui';
import { formatOccurrenceTime } from '../../../domain/activityLog/tasks';
import type { TaskCheck } from '../../../domain/formModel/checklist';
import type { ChecklistTask } from '../../../domain/formModel/template';
import { getLogEntryKey, type RunKey } from '../../../domain/records/checklistRecords';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { selectRun } from '../../../redux/checklists/selectors';
import { checkTask, strikeOutLogEntry } from '../../../redux/checklists/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { sizes, spacing } from '../../../theme/metrics';
import NoteBubble from './NoteBubble';
import NoteSheet from './NoteSheet';

interface Props {
  runKey: RunKey;
  task: ChecklistTask;
  /** Has at least one occurrence. */
  check: TaskCheck;
}

/** What a task shows under its text: the time and note of its latest occurrence, and their actions. */
export default function TaskDetails({ runKey, task, check }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'note' | 'time' | null>(null);
  const timeText = useAppSelector(state => formatOccurrenceTime(selectRun(state, runKey), task.id));
  const { occurrences, note, isNotApplicable } = check;
  const latestEntryId = occurrences.at(-1)!.id;
  const countText = occurrences.length > 1 ? `Logged ${occurrences.length} times` : 'Logged once';
  useAnnouncement(countText);
  const closeSheet = (): void => setOpenSheet(null);

  function renderLink(icon: IconName, label: string, onPress: () => void): ReactElement {
    return (
      <Touchable accessibilityHint={task.text} onPress={onPress} style={styles.link}>
        <Icon name={icon} size={16} color="accent" />
        <AppText variant="caption" color="accent">
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Corrects the time"
          onPress={() => setOpenSheet('time')}
          style={styles.link}
        >
          <Badge
            tone={isNotApplicable ? 'neutral' : 'success'}
            label={isNotApplicable ? `Not applicable · ${timeText}` : timeText}
          />
        </Touchable>
        {renderLink('pencil', note ? 'Edit note' : 'Add note', () => setOpenSheet('note'))}
      </View>
      {/* Above the note, which a repeat hides, so that the button does not move. */}
      {task.isRecurring && !isNotApplicable && (
        <View style={[styles.row, styles.block]}>
          <Button
            label="Log again"
            icon="repeat"
            variant="tinted"
            isCompact
            onPress={() => dispatch(checkTask(runKey, task.id))}
          />
          <AppText variant="caption" color="textSecondary">
            {countText}
          </AppText>
          {occurrences.length > 1 &&
            renderLink('undo', 'Undo last', () =>
              dispatch(strikeOutLogEntry(runKey, latestEntryId)),
            )}
        </View>
      )}
      {note !== null && (
        <View style={styles.block}>
          <NoteBubble text={note} />
        </View>
      )}
      {openSheet === 'note' && (
        <NoteSheet runKey={runKey} check={check} taskText={task.text} onClose={closeSheet} />
      )}
      {openSheet === 'time' && (
        <TimeCorrectionSheet
          recordKey={getLogEntryKey(runKey, latestEntryId)}
          valueKey="at"
          description={task.text}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { marginLeft: sizes.checkbox + spacing.md, marginTop: -spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  block: { marginBottom: spacing.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
