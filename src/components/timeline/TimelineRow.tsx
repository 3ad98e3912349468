import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTimeMarks } from '../../domain/records/timeHistory';
import { formatDate, formatTime, getUtcOffset } from '../../domain/time/timestamp';
import type { TimelineEvent } from '../../domain/timeline/event';
import { spacing } from '../../theme/metrics';
import { AppText, CardSegment, Divider, SectionLabel, Touchable } from '../ui';

/** A log entry can hold 20,000 characters. Its source shows all of them. */
const MAX_LINE_COUNT = 6;

interface Props {
  event: TimelineEvent;
  periodIndex: number | undefined;
  /** Of the rows of one date and period, which share a heading and a card. */
  isFirst: boolean;
  isLast: boolean;
  showsOffset: boolean;
  isInFuture: boolean;
  onTimePress: (event: TimelineEvent) => void;
  onPress: (event: TimelineEvent) => void;
}

function TimelineRow(props: Props): ReactElement {
  const { event, periodIndex, isFirst, isLast, showsOffset, isInFuture } = props;
  const { onTimePress, onPress } = props;
  const timeText = formatTime(event.at);
  const offsetTexts = showsOffset ? [`UTC${getUtcOffset(event.at)}`] : [];
  const isStruckOut = Boolean(event.struckOutAt);

  return (
    <View>
      {isFirst && (
        <View style={styles.heading}>
          <SectionLabel hint={`OP ${periodIndex}`}>{formatDate(event.at)}</SectionLabel>
        </View>
      )}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {!isFirst && <Divider />}
        <View style={styles.row}>
          <Touchable
            aria-label={`${timeText}, correct the time of ${event.text}`}
            onPress={() => onTimePress(event)}
            style={styles.time}
          >
            <AppText variant="subheading" color={isStruckOut ? 'textSecondary' : 'text'}>
              {timeText}
            </AppText>
          </Touchable>
          <Touchable onPress={() => onPress(event)} style={styles.body}>
            <AppText
              variant="bodyStrong"
              color={isStruckOut ? 'textSecondary' : event.tone}
              numberOfLines={MAX_LINE_COUNT}
              style={isStruckOut && styles.struckOut}
            >
              {event.text}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {[event.source, ...offsetTexts, ...getTimeMarks(event)].join(' · ')}
              {isInFuture && (
                <AppText variant="caption" color="warning">
                  {' · in the future'}
                </AppText>
              )}
            </AppText>
          </Touchable>
        </View>
      </CardSegment>
    </View>
  );
}

export default memo(TimelineRow);

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row' },
  time: {
    marginLeft: -spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingTop: spacing.md + 1,
  },
  struckOut: { textDecorationLine: 'line-through' },
  body: { flex: 1, paddingVertical: spacing.md },
});
