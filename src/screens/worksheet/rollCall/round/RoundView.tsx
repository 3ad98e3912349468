import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import type { Round } from '../../../../domain/rollCall/rounds';
import { useColumnCount } from '../../../../hooks/useColumnCount';
import { useLayout } from '../../../../hooks/useLayout';
import { getGridCellStyle, gridStyles } from '../../../../theme/gridStyles';
import { spacing } from '../../../../theme/metrics';
import RollCallScrollView from '../RollCallScrollView';
import RoundHeading from '../RoundHeading';
import RoundBar from './RoundBar';
import RoundFooter from './RoundFooter';
import RoundUnitItem from './RoundUnitItem';

const MIN_COLUMN_WIDTH = 320;

interface Props {
  periodId: string;
  round: Round;
  onFinish: () => void;
}

/** Rows stay in list order whatever their status, and nothing above them changes its height. */
export default function RoundView({ periodId, round, onFinish }: Props): ReactElement {
  const { isLandscape } = useLayout();
  const cellStyle = getGridCellStyle(useColumnCount(MIN_COLUMN_WIDTH, isLandscape ? 2 : 1));
  return (
    <>
      <RollCallScrollView>
        <RoundHeading round={round} />
        {round.roundNumber === 1 && <AppText>Tap each unit that reports a full crew.</AppText>}
        <View style={[gridStyles.rows, styles.grid]}>
          {round.units.map(unit => (
            <View key={unit.unitNumber} style={[cellStyle, styles.cell]}>
              <RoundUnitItem periodId={periodId} roundNumber={round.roundNumber} {...unit} />
            </View>
          ))}
        </View>
        <RoundFooter periodId={periodId} round={round} />
      </RollCallScrollView>
      <RoundBar round={round} onFinish={onFinish} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.xs, marginTop: -spacing.xs, marginBottom: -spacing.sm },
  cell: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
