import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile } from '../../../../../components/ui';
import type { IncidentData } from '../../../../../domain/records/incidentData';
import { getOnSceneText, getUnits } from '../../../../../domain/roster/units';
import { spacing } from '../../../../../theme/metrics';
import AddUnitButtons from '../units/AddUnitButtons';
import UnitList from '../units/UnitList';

interface Props {
  periodId: string;
  data: IncidentData;
}

/** One card for both states, so that an open sheet stays open when it adds the first unit. */
export default function UnitsCard({ periodId, data }: Props): ReactElement {
  const units = getUnits(data);
  const isEmpty = units.length === 0;
  return (
    <Card>
      {isEmpty ? (
        <View style={styles.empty}>
          <IconTile icon="users" size={56} />
          <AppText role="heading" variant="title" style={styles.centered}>
            No units listed
          </AppText>
          <AppText color="textSecondary" style={styles.centered}>
            List each unit once with its crew size. Then a PAR is one tap per unit.
          </AppText>
        </View>
      ) : (
        <View>
          <AppText role="heading" variant="heading">
            Units
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getOnSceneText(units)}
          </AppText>
          <UnitList periodId={periodId} data={data} />
        </View>
      )}
      <AddUnitButtons periodId={periodId} data={data} isPrimary={isEmpty} />
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  centered: { textAlign: 'center' },
});
