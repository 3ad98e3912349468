import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DeleteIncidentDialog from '../../../components/DeleteIncidentDialog';
import { SectionLabel } from '../../../components/ui';
import type { IncidentSummary } from '../../../domain/incident';
import { MS_PER_MINUTE } from '../../../domain/timestamp';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useNow } from '../../../hooks/useNow';
import { selectIncidentSummaries } from '../../../redux/incidents/selectors';
import { getGridCellStyle, gridStyles } from '../../../theme/gridStyles';
import { spacing } from '../../../theme/metrics';
import IncidentRow from './IncidentRow';
import StartNow from './StartNow';

const MIN_COLUMN_WIDTH = 370;
const MAX_COLUMN_COUNT = 3;

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = 96;

interface Props {
  onOpen: (incidentId: string) => void;
}

export default function IncidentList({ onOpen }: Props): ReactElement {
  const incidents = useFocusedSelector(selectIncidentSummaries);
  const [incidentToDelete, setIncidentToDelete] = useState<IncidentSummary | null>(null);
  const nowMs = useNow(MS_PER_MINUTE);
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, MAX_COLUMN_COUNT);
  const paddingBottom = useSafeAreaInsets().bottom + BOTTOM_PADDING;
  return (
    <>
      <FlatList
        // FlatList cannot change `numColumns` while mounted.
        key={columnCount}
        numColumns={columnCount}
        data={incidents}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={[gridStyles.gutters, { paddingBottom }]}
        ListHeaderComponent={ListHeader}
        renderItem={({ item, index }) => (
          <View style={getGridCellStyle(columnCount)}>
            <IncidentRow
              incident={item}
              nowMs={nowMs}
              hasLeftNeighbor={index % columnCount > 0}
              onOpen={onOpen}
              onDelete={setIncidentToDelete}
            />
          </View>
        )}
      />
      {incidentToDelete && (
        <DeleteIncidentDialog
          incident={incidentToDelete}
          onClose={() => setIncidentToDelete(null)}
        />
      )}
    </>
  );
}

function ListHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <StartNow />
      <View style={styles.label}>
        <SectionLabel>Open</SectionLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the list's gutters.
  header: { marginHorizontal: -gridStyles.gutters.paddingHorizontal },
  label: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
