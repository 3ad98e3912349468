import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';

interface Props {
  incidentName: string;
  isAllIncidents: boolean;
  onChange: (isAllIncidents: boolean) => void;
}

export default function ScopeChips({
  incidentName,
  isAllIncidents,
  onChange,
}: Props): ReactElement {
  return (
    <View role="group" aria-label="Search in" style={[commonStyles.column, styles.row]}>
      <View style={styles.incidentChip}>
        <Chip label={incidentName} isSelected={!isAllIncidents} onPress={() => onChange(false)} />
      </View>
      <Chip label="All incidents" isSelected={isAllIncidents} onPress={() => onChange(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  incidentChip: { flexShrink: 1 },
});
