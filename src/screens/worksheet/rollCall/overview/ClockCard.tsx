import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import Card from '../../../../components/ui/Card';
import IconTile from '../../../../components/ui/IconTile';
import ListRow from '../../../../components/ui/ListRow';
import { formatDuration } from '../../../../domain/periods';
import { isClockStopped, type ParClock } from '../../../../domain/rollCall/parClock';
import { useAppSelector } from '../../../../redux/hooks';
import { selectEditableClock } from '../../../../redux/rollCall/selectors';
import ClockSheet from './ClockSheet';

interface Props {
  periodId: string;
}

function getClockTitle(clock: ParClock): string {
  if (clock.intervalMinutes === null) {
    return 'Set a PAR interval';
  }
  return isClockStopped(clock)
    ? 'Clock stopped until the next PAR'
    : `PAR every ${formatDuration(clock.intervalMinutes)}`;
}

export default function ClockCard({ periodId }: Props): ReactElement | null {
  const clock = useAppSelector(state => selectEditableClock(state, periodId));
  const [isEditing, setIsEditing] = useState(false);

  if (!clock) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        title={getClockTitle(clock)}
        subtitle="The app does not sound an alarm."
        leading={<IconTile icon="clock" />}
        trailing={<Icon name="chevronRight" size={18} color="textSecondary" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ClockSheet periodId={periodId} clock={clock} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
