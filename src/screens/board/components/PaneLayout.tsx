import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FormTopBar from '../../../components/period/FormTopBar';
import Timeline from '../../../components/timeline/Timeline';
import TimelineShareButton from '../../../components/timeline/TimelineShareButton';
import { AppText, BottomBar, Button, Divider } from '../../../components/ui';
import type { BoardProps } from '../../../components/useBoardEdits';
import { getRosterSummary } from '../../../domain/board/boardSections';
import { isUrgentAlert } from '../../../domain/status/statusItems';
import { useLayout } from '../../../hooks/useLayout';
import { commonStyles } from '../../../theme/commonStyles';
import { sizes, spacing } from '../../../theme/metrics';
import BenchmarksPanel, { WorksheetButton } from './BenchmarksPanel';
import BoardActions from './BoardActions';
import ClockCard from './clock/ClockCard';
import { KindQuestion } from './KindChoice';
import AddUnitsSheet from './units/AddUnitsSheet';
import UnitsPanel from './units/UnitsPanel';

/** At the standard text size. In a narrower window the timeline is below the benchmarks. */
const MIN_THREE_COLUMN_WIDTH = 1100;

interface Props extends BoardProps {
  onBack: () => void;
}

/** Units, benchmarks and timeline at once, for a tablet. */
export default function PaneLayout({ onBack, ...board }: Props): ReactElement {
  const { incident, data } = board;
  const { width, fontScale } = useLayout();
  const bottomInset = useSafeAreaInsets().bottom;
  const isWide = width >= MIN_THREE_COLUMN_WIDTH * Math.max(1, fontScale);
  const [isAddingUnits, setIsAddingUnits] = useState(false);
  const openAddUnits = (): void => setIsAddingUnits(true);

  return (
    <>
      <FormTopBar
        periodId={incident.latestPeriod.id}
        title="Board"
        alertFilter={isUrgentAlert}
        onBack={onBack}
      >
        <View style={styles.barItem}>
          <ClockCard {...board} />
        </View>
        {isWide && (
          <View style={styles.barItem}>
            <BoardActions {...board} />
          </View>
        )}
      </FormTopBar>
      <View style={[styles.columns, isWide && { marginBottom: bottomInset }]}>
        <View style={[styles.unitsColumn, isWide && styles.wideUnitsColumn]}>
          {incident.kind ? (
            <Pane
              title={getRosterSummary(data)}
              action={
                <Button
                  label="Add units"
                  icon="plus"
                  variant="card"
                  isCompact
                  onPress={openAddUnits}
                />
              }
            >
              <UnitsPanel {...board} columnCount={isWide ? 3 : 2} onAddUnits={openAddUnits} />
            </Pane>
          ) : (
            <KindQuestion incident={incident} />
          )}
        </View>
        <View style={isWide ? styles.columns : commonStyles.fill}>
          {incident.kind && (
            <View style={[commonStyles.fill, isWide && styles.sharedGutter]}>
              <Pane title="Benchmarks" action={<WorksheetButton incident={incident} />}>
                <BenchmarksPanel {...board} />
              </Pane>
            </View>
          )}
          {!isWide && incident.kind && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
          <Pane title="Timeline" action={<TimelineShareButton incidentId={incident.id} hasLabel />}>
            <Timeline incidentId={incident.id} />
          </Pane>
        </View>
      </View>
      {!isWide && (
        <BottomBar>
          <BoardActions {...board} />
        </BottomBar>
      )}
      {isAddingUnits && <AddUnitsSheet {...board} onClose={() => setIsAddingUnits(false)} />}
    </>
  );
}

interface PaneProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

function Pane({ title, action, children }: PaneProps): ReactElement {
  return (
    <View style={commonStyles.fill}>
      <View style={styles.paneHeader}>
        <AppText role="heading" variant="heading" numberOfLines={1} style={commonStyles.fill}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  barItem: { width: 400 },
  columns: { flex: 1, flexDirection: 'row' },
  // Each panel has a gutter on both sides; adjacent panels share one.
  sharedGutter: { marginRight: -spacing.md },
  unitsColumn: { flex: 1.1, marginRight: -spacing.md },
  wideUnitsColumn: { flex: 0.82 },
  divider: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  paneHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
