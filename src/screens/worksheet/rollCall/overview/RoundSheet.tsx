import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import Banner from '../../../../components/ui/Banner';
import IconTile from '../../../../components/ui/IconTile';
import Sheet from '../../../../components/ui/Sheet';
import type { Round } from '../../../../domain/rollCall/rounds';
import {
  getHeadCountText,
  getResultText,
  getRoundTimesText,
  getRoundTitle,
  getUnitStatusText,
} from '../../../../domain/rollCall/roundText';
import { commonStyles } from '../../../../theme/commonStyles';
import { spacing } from '../../../../theme/metrics';
import { getResultAppearance, STATUS_ICONS } from '../statusAppearance';

interface Props {
  round: Round;
  onClose: () => void;
}

export default function RoundSheet({ round, onClose }: Props): ReactElement {
  return (
    <Sheet title={getRoundTitle(round)} onClose={onClose}>
      <Banner
        {...getResultAppearance(round)}
        title={getResultText(round)}
        message={getRoundTimesText(round)}
      />
      {round.units.map(unit => {
        const tone = unit.status === 'accounted' ? 'success' : 'danger';
        return (
          <View key={unit.unitNumber} accessible style={styles.row}>
            <IconTile icon={STATUS_ICONS[unit.status]} tone={tone} />
            <View style={commonStyles.fill}>
              <AppText variant="bodyStrong">{unit.name}</AppText>
              <AppText variant="caption" color={tone}>
                {`${getUnitStatusText(unit)} · ${getHeadCountText(unit)}`}
              </AppText>
            </View>
          </View>
        );
      })}
      <AppText variant="caption" color="textSecondary">
        To correct a finished round, use the Field list.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
