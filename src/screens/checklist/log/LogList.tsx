import { memo, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Button from '../../../components/ui/Button';
import { isScrolledToEnd } from '../../../components/ui/scrollEvent';
import { groupLinesByDay } from '../../../domain/activityLog/logDays';
import type { LogLine } from '../../../domain/activityLog/logLines';
import { formatCount } from '../../../domain/plural';
import type { ChecklistTemplate } from '../../../domain/template';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { useScrollToView } from '../useScrollToView';
import LogDayCard from './LogDayCard';

interface Props {
  template: ChecklistTemplate;
  lines: readonly LogLine[];
  targetEntryId?: string;
}

/** A virtualized list cannot open at the end of unmeasured rows, so earlier lines are paged. */
const PAGE_LINE_COUNT = 100;

function getInitialHiddenCount(lines: readonly LogLine[], targetEntryId?: string): number {
  const hiddenCount = Math.max(0, lines.length - PAGE_LINE_COUNT);
  const targetIndex = lines.findIndex(line => line.id === targetEntryId);
  return targetIndex === -1 ? hiddenCount : Math.min(hiddenCount, targetIndex);
}

function LogList({ template, lines, targetEntryId }: Props): ReactElement {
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
        {groupLinesByDay(lines.slice(hiddenCount)).map(day => (
          <LogDayCard
            key={day.id}
            template={template}
            day={day}
            targetEntryId={targetEntryId}
            onTargetLayout={scrollToView}
          />
        ))}
      </View>
    </ScrollView>
  );
}

export default memo(LogList);

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
