import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText';
import Badge from '../../../components/ui/Badge';
import { getCheckedCount } from '../../../domain/activityLog/progress';
import type { ChecklistTask } from '../../../domain/template';
import { selectRun, type RunKey } from '../../../redux/checklists/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';

interface Props {
  runKey: RunKey;
  title: string;
  tasks: readonly ChecklistTask[];
}

export default function SectionHeader({ runKey, title, tasks }: Props): ReactElement {
  const checkedCount = useAppSelector(state => getCheckedCount(tasks, selectRun(state, runKey)));

  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${checkedCount} of ${tasks.length} checked`}
      style={styles.header}
    >
      <AppText variant="heading" style={commonStyles.fill}>
        {title}
      </AppText>
      <Badge label={`${checkedCount}/${tasks.length}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
});
