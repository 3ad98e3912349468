import type { ReactElement } from 'react';
import { View } from 'react-native';
import { allowBreakAfterSlash } from '../../../components/StampTile';
import { AppText, Badge, FormIcon, Touchable } from '../../../components/ui';
import type { WorksheetCode } from '../../../domain/formModel/template';
import { formatRecentTime } from '../../../domain/time/timestamp';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectWorksheetStatus } from '../../../redux/worksheets/selectors';
import { getFormSummary } from '../../../templates/catalog';
import { getCardStyle } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  isLatestPeriod: boolean;
  nowMs: number;
  onPress: () => void;
}

export default function WorksheetTile(props: Props): ReactElement {
  const { periodId, templateCode, isLatestPeriod, nowMs, onPress } = props;
  const styles = useStyles();
  const { shortTitle } = getFormSummary(templateCode);
  const updatedAt = useFocusedSelector(state => {
    const entry = selectWorksheetStatus(state, periodId, templateCode);
    return entry?.status === 'inProgress' ? entry.updatedAt : null;
  });
  const editTime = updatedAt && formatRecentTime(updatedAt, nowMs);
  const startedStatus = isLatestPeriod ? 'In progress' : 'Has entries';
  const status = editTime === null ? 'Not started' : startedStatus;
  const editSuffix = editTime === null ? '' : `, edited ${editTime}`;

  return (
    <Touchable
      aria-label={`${shortTitle}, ${templateCode}, ${status}${editSuffix}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.row}>
        <FormIcon formCode={templateCode} />
        <View style={styles.captions}>
          <AppText variant="badge" color="textSecondary">
            {templateCode}
          </AppText>
          {editTime !== null && (
            <AppText variant="footnote" color="textSecondary">
              {editTime}
            </AppText>
          )}
        </View>
      </View>
      <AppText variant="subheading" style={styles.title}>
        {allowBreakAfterSlash(shortTitle)}
      </AppText>
      <View style={styles.row}>
        <Badge label={status} tone={editTime === null ? 'neutral' : 'accent'} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  tile: {
    ...getCardStyle(theme),
    flexGrow: 1,
    gap: spacing.sm,
    minHeight: 136,
    padding: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  captions: { alignItems: 'flex-end' },
  title: { flexGrow: 1 },
}));
