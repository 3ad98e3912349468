import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPackageFileName } from '../../export/fileNames';
import { formatFormCounts, type IncidentPackage } from '../../export/incidentPackage';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import AppText from '../ui/AppText';
import IconTile from '../ui/IconTile';

interface Props {
  incidentPackage: IncidentPackage;
}

export default function PackageFileRow({ incidentPackage }: Props): ReactElement {
  const { incident, forms } = incidentPackage;
  return (
    <View style={styles.row}>
      <IconTile text="PDF" size={sizes.touchTarget} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong">{getPackageFileName(incident)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {forms.length > 0 ? ['Cover', ...formatFormCounts(forms)].join(', ') : 'Cover only'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
