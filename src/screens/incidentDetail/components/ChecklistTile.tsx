import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, FormIcon, ProgressBar, Touchable } from '../../../components/ui';
import { countTasks } from '../../../domain/activityLog/tasks';
import type { ChecklistRole } from '../../../domain/formModel/template';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectRun } from '../../../redux/checklists/selectors';
import { getChecklistTemplate } from '../../../templates/catalog';
import { commonStyles, getCardStyle } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';

interface Props {
  periodId: string;
  checklistRole: ChecklistRole;
  onPress: () => void;
}

export default function ChecklistTile({ periodId, checklistRole, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { shortTitle, tasks } = getChecklistTemplate(checklistRole);
  const run = useFocusedSelector(state => selectRun(state, { periodId, role: checklistRole }));
  const { checkedCount, totalCount } = countTasks(tasks, run);
  const countText = `${checkedCount}/${totalCount}`;
  return (
    <Touchable
      aria-label={`${shortTitle}, ${countText} done`}
      onPress={onPress}
      style={styles.tile}
    >
      <FormIcon formCode={checklistRole} size={48} />
      <View style={styles.details}>
        <AppText variant="heading">{shortTitle}</AppText>
        <View style={styles.progress}>
          <ProgressBar
            fraction={totalCount && checkedCount / totalCount}
            style={commonStyles.fill}
          />
          <AppText color="textSecondary" style={styles.count}>
            {countText}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  tile: {
    ...getCardStyle(theme),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  details: { flex: 1, gap: spacing.xs },
  count: { minWidth: 44, textAlign: 'right' },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
