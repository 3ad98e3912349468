import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../../../components/icons/Icon';
import ParClockSheet, {
  ALERT_NOTICE,
  getClockTitle,
} from '../../../../../components/rollCall/ParClockSheet';
import { Card, IconTile, ListRow } from '../../../../../components/ui';
import type { ParClock } from '../../../../../domain/rollCall/parClock';

interface Props {
  periodId: string;
  clock: ParClock;
}

export default function ClockCard(props: Props): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={styles.card}>
      <ListRow
        title={getClockTitle(props.clock)}
        subtitle={ALERT_NOTICE}
        leading={<IconTile icon="clock" />}
        trailing={<Icon name="chevronRight" size={18} color="textSecondary" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ParClockSheet {...props} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
