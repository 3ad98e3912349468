import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import FormTopBar from '../../../components/period/FormTopBar';
import Timeline from '../../../components/timeline/Timeline';
import TimelineShareButton from '../../../components/timeline/TimelineShareButton';
import { BottomBar, IconButton, ScreenRow, Segments } from '../../../components/ui';
import type { BoardProps } from '../../../components/useBoardEdits';
import { isUrgentAlert } from '../../../domain/status/statusItems';
import { useLayout } from '../../../hooks/useLayout';
import type { BoardTab } from '../../../navigation/routes';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import BenchmarksPanel from './BenchmarksPanel';
import BoardActions from './BoardActions';
import ClockCard from './clock/ClockCard';
import { KindQuestion } from './KindChoice';
import AddUnitsSheet from './units/AddUnitsSheet';
import UnitsPanel from './units/UnitsPanel';

const TABS: { value: BoardTab; label: string }[] = [
  { value: 'units', label: 'Units' },
  { value: 'benchmarks', label: 'Benchmarks' },
  { value: 'timeline', label: 'Timeline' },
];

interface Props extends BoardProps {
  tab: BoardTab;
  onChangeTab: (tab: BoardTab) => void;
  onBack: () => void;
}

/** One panel at a time. In landscape, the clock and the actions are beside it. */
export default function TabLayout({ tab, onChangeTab, onBack, ...board }: Props): ReactElement {
  const { incident } = board;
  const { isLandscapePhone } = useLayout();
  const [isAddingUnits, setIsAddingUnits] = useState(false);
  const tabs = <Segments label="Board" options={TABS} value={tab} onChange={onChangeTab} />;

  function openAddUnits(): void {
    onChangeTab('units');
    setIsAddingUnits(true);
  }

  function renderPanel(): ReactElement {
    if (tab === 'timeline') {
      return <Timeline incidentId={incident.id} />;
    }
    if (!incident.kind) {
      return <KindQuestion incident={incident} />;
    }
    return tab === 'units' ? (
      <UnitsPanel {...board} columnCount={2} onAddUnits={openAddUnits} />
    ) : (
      <BenchmarksPanel {...board} hasWorksheetButton />
    );
  }

  return (
    <>
      <FormTopBar
        periodId={incident.latestPeriod.id}
        title="Board"
        alertFilter={isUrgentAlert}
        onBack={onBack}
      >
        {tab === 'timeline' && <TimelineShareButton incidentId={incident.id} />}
        {tab !== 'timeline' && incident.kind && (
          <IconButton icon="plus" label="Add units" onPress={openAddUnits} />
        )}
      </FormTopBar>
      {!isLandscapePhone && (
        <ScreenRow>
          <ClockCard {...board} />
        </ScreenRow>
      )}
      <View style={styles.columns}>
        <View style={commonStyles.fill}>
          {tabs}
          {renderPanel()}
        </View>
        {isLandscapePhone && (
          <ScrollView style={styles.sideColumn} contentContainerStyle={styles.sideContent}>
            <ClockCard {...board} />
            <BoardActions {...board} />
          </ScrollView>
        )}
      </View>
      {!isLandscapePhone && (
        <BottomBar>
          <BoardActions {...board} />
        </BottomBar>
      )}
      {isAddingUnits && <AddUnitsSheet {...board} onClose={() => setIsAddingUnits(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { flex: 1 },
  sideContent: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingRight: spacing.lg,
    paddingBottom: spacing.xxl,
  },
});
