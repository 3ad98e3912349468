import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/icons/Icon';
import ReliefSheet from '../../../components/log/ReliefSheet';
import { Button, Card, Highlight, ListRow, ScreenRow } from '../../../components/ui';
import type { OfficerTerm } from '../../../domain/formModel/checklist';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { formatTime } from '../../../domain/time/timestamp';
import { commonStyles } from '../../../theme/commonStyles';
import { radius, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import OfficerSheet, { OFFICER_TITLE } from './OfficerSheet';

interface Props {
  runKey: RunKey;
  /** In the order of relief. Never empty. */
  officers: readonly OfficerTerm[];
  isHighlighted?: boolean;
}

/** Shows who keeps the log, and opens the sheets that correct the name and that relieve the officer. */
export default function OfficerCard({ runKey, officers, isHighlighted }: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<'name' | 'relief' | null>(null);
  const { officerName, homeAgency, startedAt } = officers.at(-1)!;
  const title = officerName ?? 'Add your name';
  const subtitle =
    (homeAgency ?? 'Add your home agency') + (startedAt ? ` · since ${formatTime(startedAt)}` : '');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <ScreenRow>
      <Card style={styles.card}>
        {isHighlighted && <Highlight borderRadius={radius.card} />}
        <ListRow
          title={title}
          subtitle={subtitle}
          accessibleName={`${OFFICER_TITLE}: ${title}, ${subtitle}`}
          leading={<Icon name="pencil" size={18} color="accent" />}
          onPress={() => setOpenSheet('name')}
          style={commonStyles.fill}
        />
        <Button
          label={runKey.role === 'IC' ? 'Transfer' : 'Relieve'}
          variant="tinted"
          isCompact
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => setOpenSheet('relief')}
        />
      </Card>
      {openSheet === 'name' && (
        <OfficerSheet runKey={runKey} officers={officers} onClose={closeSheet} />
      )}
      {openSheet === 'relief' && <ReliefSheet runKey={runKey} onClose={closeSheet} />}
    </ScreenRow>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: spacing.sm,
  },
});
