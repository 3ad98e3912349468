import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/icons/Icon';
import { Card, Highlight, IconTile, ListRow, ScreenRow } from '../../../components/ui';
import { getOfficerName } from '../../../domain/activityLog/officer';
import { selectRun, type RunKey } from '../../../redux/checklists/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectPeriod } from '../../../redux/incidents/selectors';
import { radius } from '../../../theme/metrics';
import OfficerSheet, { OFFICER_TITLE } from './OfficerSheet';

interface Props {
  runKey: RunKey;
  isHighlighted?: boolean;
}

/** Shows who keeps the log, and opens the sheet that edits it. */
export default function OfficerCard({ runKey, isHighlighted }: Props): ReactElement {
  const period = useAppSelector(state => selectPeriod(state, runKey.periodId));
  const name = useAppSelector(state =>
    period ? getOfficerName(selectRun(state, runKey), period) : '',
  );
  const agency = useAppSelector(state => selectRun(state, runKey)?.homeAgency ?? '');
  const [isEditing, setIsEditing] = useState(false);
  const title = name || 'Add your name';
  const subtitle = agency || 'Add your home agency';

  return (
    <ScreenRow>
      <Card style={styles.card}>
        {isHighlighted && <Highlight borderRadius={radius.card} />}
        <ListRow
          title={title}
          subtitle={subtitle}
          accessibleName={`${OFFICER_TITLE}: ${title}, ${subtitle}`}
          leading={<IconTile icon="user" size={32} />}
          trailing={<Icon name="pencil" size={18} color="accent" />}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      {isEditing && (
        <OfficerSheet
          runKey={runKey}
          name={name}
          namePlaceholder={period?.completedBy ?? 'Who keeps this log'}
          agency={agency}
          onClose={() => setIsEditing(false)}
        />
      )}
    </ScreenRow>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
