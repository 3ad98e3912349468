import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { isMaydayDeclaration } from '../../domain/records/corrections';
import { MS_PER_MINUTE } from '../../domain/time/duration';
import { hasMixedOffsets } from '../../domain/time/timeText';
import type { EventCategory, TimelineEvent } from '../../domain/timeline/event';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useNow } from '../../hooks/useNow';
import type { AppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectPeriods } from '../../redux/incidents/selectors';
import { selectTimeline } from '../../redux/timeline/selectors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import EditPeriodSheet from '../period/EditPeriodSheet';
import { AppText, Chip } from '../ui';
import TimeCorrectionSheet from './TimeCorrectionSheet';
import TimelineRow from './TimelineRow';

interface Filter {
  label: string;
  category?: EventCategory;
  /** Says where the filter's events come from, while it has none. */
  hint: string;
}

const FILTERS: Filter[] = [
  {
    label: 'All',
    hint: 'Log entries, checks, unit moves, PARs and every time on a worksheet appear here by themselves.',
  },
  {
    label: 'Log',
    category: 'log',
    hint: 'Nothing logged yet. Tap Log, or check a task on a checklist.',
  },
  { label: 'Units', category: 'units', hint: 'No unit has arrived or moved yet.' },
  { label: 'PAR', category: 'par', hint: 'No PAR has been called yet.' },
  {
    label: 'Worksheets',
    category: 'worksheets',
    hint: 'No benchmark or worksheet time has been entered yet.',
  },
  {
    label: 'Command',
    category: 'command',
    hint: 'Strategies, Maydays and transfers of command appear here.',
  },
];

function isSameGroup(event: TimelineEvent, neighbor: TimelineEvent | undefined): boolean {
  return neighbor?.periodId === event.periodId && neighbor.at.startsWith(event.at.slice(0, 10));
}

interface Props {
  incidentId: string;
}

/** The incident's events, newest first. It fills its parent and scrolls by itself. */
export default function Timeline({ incidentId }: Props): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const periods = useAppSelector(state => selectPeriods(state, incidentId));
  const allEvents = useFocusedSelector(state => selectTimeline(state, incidentId));
  const [filter, setFilter] = useState(FILTERS[0]!);
  const [editedEvent, setEditedEvent] = useState<TimelineEvent | null>(null);
  // An event can be newer than the last tick, also after the device clock was set forward.
  const futureStartMs = Math.max(useNow(MS_PER_MINUTE), Date.now()) + MS_PER_MINUTE;
  const events = useMemo(
    () => allEvents.filter(({ category }) => category === (filter.category ?? category)).reverse(),
    [allEvents, filter],
  );
  const showsOffset = useMemo(() => hasMixedOffsets(events), [events]);
  const hasRecordedEvents = events.some(event => event.timeTarget);
  const closeEditor = (): void => setEditedEvent(null);

  const openSource = useCallback(
    (event: TimelineEvent) => {
      const { periodId, formTarget, timeTarget } = event;
      if (timeTarget && isMaydayDeclaration(timeTarget)) {
        navigation.navigate('Mayday', { incidentId, maydayId: timeTarget.recordKey.id });
      } else if (!formTarget || event.struckOutAt) {
        setEditedEvent(event);
      } else if ('role' in formTarget) {
        navigation.push('Checklist', { periodId, ...formTarget });
      } else {
        navigation.push('Worksheet', { periodId, ...formTarget });
      }
    },
    [navigation, incidentId],
  );

  function renderEvent({ item: event, index }: ListRenderItemInfo<TimelineEvent>): ReactElement {
    return (
      <TimelineRow
        event={event}
        periodIndex={periods.find(({ id }) => id === event.periodId)?.index}
        isFirst={!isSameGroup(event, events[index - 1])}
        isLast={!isSameGroup(event, events[index + 1])}
        showsOffset={showsOffset}
        isInFuture={
          event.timeTarget !== undefined && !event.struckOutAt && event.epochMs > futureStartMs
        }
        onTimePress={setEditedEvent}
        onPress={openSource}
      />
    );
  }

  return (
    <View style={[commonStyles.fill, commonStyles.column]}>
      <ScrollView
        horizontal
        role="group"
        aria-label="Timeline filter"
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        {FILTERS.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ScrollView>
      <FlatList
        key={filter.label}
        data={events}
        renderItem={renderEvent}
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          hasRecordedEvents ? null : (
            <AppText color="textSecondary" style={styles.hint}>
              {filter.hint}
            </AppText>
          )
        }
      />
      {editedEvent?.timeTarget && (
        <TimeCorrectionSheet
          {...editedEvent.timeTarget}
          description={editedEvent.text}
          onClose={closeEditor}
        />
      )}
      {editedEvent && editedEvent.id === editedEvent.periodId && (
        <EditPeriodSheet periodId={editedEvent.periodId} onClose={closeEditor} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filterBar: { flexGrow: 0, flexShrink: 0 },
  filters: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  hint: { padding: spacing.xxl, textAlign: 'center' },
});
