import { memo, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import TimeCorrectionSheet from '../../../components/timeline/TimeCorrectionSheet';
import { Button, Card, Divider, SectionLabel } from '../../../components/ui';
import { groupLinesByDay, type LogDay } from '../../../domain/activityLog/logDays';
import type { LogLine } from '../../../domain/activityLog/logLines';
import { getTaskText } from '../../../domain/activityLog/tasks';
import type { OfficerTerm } from '../../../domain/formModel/checklist';
import { getLogEntryKey, type RunKey } from '../../../domain/records/checklistRecords';
import { formatCount } from '../../../domain/text/counts';
import { getChecklistTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { useScrollToView } from '../useScrollToView';
import LogRow from './LogRow';
import TargetMarker from './TargetMarker';

interface Props {
  runKey: RunKey;
  officers: readonly OfficerTerm[];
  lines: readonly LogLine[];
  targetEntryId?: string;
}

/** A virtualized list cannot open at the end of unmeasured rows, so earlier lines are paged. */
const PAGE_LINE_COUNT = 100;

/** Allows for the native view's rounding to whole pixels. */
function isScrolledToEnd(event: NativeScrollEvent): boolean {
  return event.contentOffset.y > event.contentSize.height - event.layoutMeasurement.height - 1;
}

function getInitialHiddenCount(lines: readonly LogLine[], targetEntryId?: string): number {
  const hiddenCount = Math.max(0, lines.length - PAGE_LINE_COUNT);
  const targetIndex = lines.findIndex(line => line.id === targetEntryId);
  return targetIndex === -1 ? hiddenCount : Math.min(hiddenCount, targetIndex);
}

function LogList({ runKey, officers, lines, targetEntryId }: Props): ReactElement {
  const template = getChecklistTemplate(runKey.role);
  const [correctedLine, setCorrectedLine] = useState<LogLine | null>(null);
  const { scrollRef, contentRef, scrollToView } = useScrollToView();
  const [hiddenCount, setHiddenCount] = useState(() => getInitialHiddenCount(lines, targetEntryId));
  // Reading earlier lines suspends scrolling to the end until another line is logged.
  const [suspendedLineCount, setSuspendedLineCount] = useState(targetEntryId ? lines.length : 0);
  const nextPageCount = Math.min(hiddenCount, PAGE_LINE_COUNT);

  function scrollToLatestLine(): void {
    if (lines.length !== suspendedLineCount) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  function handleScrollEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setSuspendedLineCount(isScrolledToEnd(nativeEvent) ? 0 : lines.length);
  }

  function showEarlierLines(): void {
    setSuspendedLineCount(lines.length);
    setHiddenCount(hiddenCount - nextPageCount);
  }

  function renderDay(day: LogDay): ReactElement {
    const officer = officers.find(({ id }) => id === day.officerId);
    const officerName = officers.length > 1 ? (officer?.officerName ?? 'First officer') : undefined;
    return (
      <View key={day.id} style={styles.day}>
        <SectionLabel hint={officerName}>{day.date}</SectionLabel>
        <Card style={styles.card}>
          <View role="list" aria-label={`Log for ${day.date}`}>
            {day.lines.map((line, index) => (
              <View key={line.id} role="listitem">
                {index > 0 && <Divider />}
                {line.id === targetEntryId && <TargetMarker onFirstLayout={scrollToView} />}
                <LogRow
                  line={line}
                  taskText={getTaskText(template, line.taskId)}
                  onPress={setCorrectedLine}
                />
              </View>
            ))}
          </View>
        </Card>
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      onLayout={scrollToLatestLine}
      onContentSizeChange={scrollToLatestLine}
      onScrollEndDrag={handleScrollEnd}
      onMomentumScrollEnd={handleScrollEnd}
    >
      <View ref={contentRef} collapsable={false} style={[commonStyles.column, styles.content]}>
        {hiddenCount > 0 && (
          <Button
            label={`Show ${formatCount(nextPageCount, 'earlier entry', 'earlier entries')}`}
            variant="plain"
            isCompact
            onPress={showEarlierLines}
          />
        )}
        {groupLinesByDay(lines.slice(hiddenCount)).map(renderDay)}
      </View>
      {correctedLine && (
        <TimeCorrectionSheet
          recordKey={getLogEntryKey(runKey, correctedLine.correctableId)}
          valueKey="at"
          description={correctedLine.text || getTaskText(template, correctedLine.taskId)}
          onClose={() => setCorrectedLine(null)}
        />
      )}
    </ScrollView>
  );
}

export default memo(LogList);

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  day: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
});
