import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText, Button, ProgressBar } from '../ui';
import type { ExportJob } from './useShareExport';

interface Props {
  job: ExportJob;
  /** The accessible name of the bar. */
  label?: string;
}

export default function ExportProgressPanel({
  job,
  label = 'Export progress',
}: Props): ReactElement {
  const { progress, cancelExport } = job;
  return (
    <View style={styles.panel}>
      <ProgressBar
        label={label}
        fraction={progress ? progress.stepNumber / progress.stepCount : 0}
      />
      <View style={styles.step}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={commonStyles.fill}
        >
          {progress?.label ?? 'Getting ready'}
        </AppText>
        {progress && (
          <AppText variant="caption" color="textSecondary">
            {`${progress.stepNumber} of ${progress.stepCount}`}
          </AppText>
        )}
      </View>
      <Button label="Cancel" variant="secondary" onPress={cancelExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
});
