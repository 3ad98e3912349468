import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPeriodForms, type IncidentPackage } from '../../export/incidentPackage';
import { spacing } from '../../theme/metrics';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';

interface Props {
  incidentPackage: IncidentPackage;
}

export default function PackageContents({ incidentPackage }: Props): ReactElement {
  const { periods, forms } = incidentPackage;
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="label" color="textSecondary">
        Contents
      </AppText>
      {periods.map(period => {
        const formLabels = getPeriodForms(forms, period).map(({ kind, code }) =>
          kind === 'activityLog' ? `${code} log` : code,
        );
        return (
          <View key={period.id} style={styles.row}>
            <AppText variant="subheading" style={styles.period}>{`OP ${period.index}`}</AppText>
            <View style={styles.forms}>
              {formLabels.map(label => (
                <Badge key={label} label={label} tone="accent" />
              ))}
              {formLabels.length === 0 && <Badge label="Nothing filled in" />}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  period: { minWidth: 48, paddingTop: 2 },
  forms: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
