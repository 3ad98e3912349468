import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/ui/Card';
import Divider from '../../../components/ui/Divider';
import SectionLabel from '../../../components/ui/SectionLabel';
import type { LogDay } from '../../../domain/activityLog/logDays';
import { getTaskText } from '../../../domain/activityLog/taskText';
import type { ChecklistTemplate } from '../../../domain/template';
import { spacing } from '../../../theme/metrics';
import TargetMarker from '../TargetMarker';
import LogRow from './LogRow';

interface Props {
  template: ChecklistTemplate;
  day: LogDay;
  targetEntryId?: string;
  onTargetLayout: (marker: View) => void;
}

export default function LogDayCard(props: Props): ReactElement {
  const { template, day, targetEntryId, onTargetLayout } = props;
  return (
    <View style={styles.day}>
      <SectionLabel>{day.date}</SectionLabel>
      <Card style={styles.card}>
        <View role="list" aria-label={`Log for ${day.date}`}>
          {day.lines.map((line, index) => (
            <View key={line.id} accessible role="listitem">
              {index > 0 && <Divider />}
              {line.id === targetEntryId && <TargetMarker onFirstLayout={onTargetLayout} />}
              <LogRow line={line} taskText={getTaskText(template, line.taskId)} />
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
});
