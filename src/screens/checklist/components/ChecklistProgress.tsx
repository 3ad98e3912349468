import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText, ProgressBar } from '../../../components/ui';
import { countTasks } from '../../../domain/activityLog/tasks';
import { selectRun } from '../../../redux/checklists/selectors';
import type { RunKey } from '../../../domain/records/checklistRecords';
import { useAppSelector } from '../../../redux/hooks';
import { getChecklistTemplate } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';

interface Props {
  runKey: RunKey;
}

/** A plain count, with no percentage or color change: not every task applies to every incident. */
export default function ChecklistProgress({ runKey }: Props): ReactElement {
  const { tasks } = getChecklistTemplate(runKey.role);
  const { checkedCount, totalCount } = useAppSelector(
    state => countTasks(tasks, selectRun(state, runKey)),
    shallowEqual,
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Tasks checked"
      aria-valuetext={`${checkedCount} of ${totalCount}`}
      style={[commonStyles.column, styles.row]}
    >
      <ProgressBar fraction={totalCount && checkedCount / totalCount} style={commonStyles.fill} />
      <AppText color="textSecondary">{`${checkedCount}/${totalCount}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
