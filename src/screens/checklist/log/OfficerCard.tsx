import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/icons/Icon';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Highlight from '../../../components/ui/Highlight';
import IconTile from '../../../components/ui/IconTile';
import ListRow from '../../../components/ui/ListRow';
import ScreenRow from '../../../components/ui/ScreenRow';
import Sheet from '../../../components/ui/Sheet';
import { getOfficerName } from '../../../domain/activityLog/officer';
import { selectRun, type RunKey } from '../../../redux/checklists/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { selectPeriod } from '../../../redux/incidents/selectors';
import { radius } from '../../../theme/metrics';
import OfficerField from './OfficerField';

interface Props {
  runKey: RunKey;
  isHighlighted?: boolean;
}

const TITLE = 'Name and home agency';

/** Shows who keeps the log, and opens the sheet that edits it. */
export default function OfficerCard({ runKey, isHighlighted }: Props): ReactElement {
  const period = useAppSelector(state => selectPeriod(state, runKey.periodId));
  const name = useAppSelector(state =>
    period ? getOfficerName(selectRun(state, runKey), period) : '',
  );
  const agency = useAppSelector(state => selectRun(state, runKey)?.homeAgency ?? '');
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  const title = name || 'Add your name';
  const subtitle = agency || 'Add your home agency';

  return (
    <ScreenRow>
      <Card style={styles.card}>
        {isHighlighted && <Highlight borderRadius={radius.card} />}
        <ListRow
          title={title}
          subtitle={subtitle}
          accessibleName={`${TITLE}: ${title}, ${subtitle}`}
          leading={<IconTile icon="user" size={32} />}
          trailing={<Icon name="pencil" size={18} color="accent" />}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      {isEditing && (
        <Sheet
          title={TITLE}
          onClose={closeSheet}
          footer={<Button label="Done" isCompact onPress={closeSheet} />}
        >
          <OfficerField
            runKey={runKey}
            property="officerName"
            label="Name"
            initialText={name}
            placeholder={period?.completedBy ?? 'Who keeps this log'}
          />
          <OfficerField
            runKey={runKey}
            property="homeAgency"
            label="Home agency"
            initialText={agency}
            placeholder="Agency and unit, for the ICS 214"
          />
        </Sheet>
      )}
    </ScreenRow>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
