import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import ProgressBar from '../../components/ui/ProgressBar';
import { getCheckedCount } from '../../domain/activityLog/progress';
import { selectRun, type RunKey } from '../../redux/checklists/selectors';
import { useAppSelector } from '../../redux/hooks';
import { getChecklistTemplate } from '../../templates/catalog';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';

interface Props {
  runKey: RunKey;
}

/** A plain count, with no percentage or color change: not every task applies to every incident. */
export default function ChecklistProgress({ runKey }: Props): ReactElement {
  const { tasks } = getChecklistTemplate(runKey.role);
  const checkedCount = useAppSelector(state => getCheckedCount(tasks, selectRun(state, runKey)));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Tasks checked"
      aria-valuetext={`${checkedCount} of ${tasks.length}`}
      style={[commonStyles.column, styles.row]}
    >
      <ProgressBar fraction={checkedCount / tasks.length} style={commonStyles.fill} />
      <AppText color="textSecondary">{`${checkedCount}/${tasks.length}`}</AppText>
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
