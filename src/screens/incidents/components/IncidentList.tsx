import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DeleteIncidentDialog from '../../../components/DeleteIncidentDialog';
import Icon from '../../../components/icons/Icon';
import { Card, IconTile, ListRow, SectionLabel } from '../../../components/ui';
import type { IncidentSummary } from '../../../domain/incident/incident';
import { formatCount } from '../../../domain/text/counts';
import { MS_PER_MINUTE } from '../../../domain/time/duration';
import { splitIntoChunks } from '../../../domain/utils/arrays';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useColumnCount } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import type { AppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../redux/hooks';
import { selectIncidentSummaries } from '../../../redux/incidents/selectors';
import { selectDeletedItems } from '../../../redux/recentlyDeleted/slice';
import { getGridCellStyle, gridStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import IncidentRow from './IncidentRow';
import StartNow from './StartNow';

const MIN_COLUMN_WIDTH = 370;
const MAX_COLUMN_COUNT = 3;

/** Lets the last row scroll above the floating button. */
const BOTTOM_PADDING = 96;

interface Props {
  onOpen: (incidentId: string) => void;
}

interface ListRowData {
  key: string;
  /** Set on the first row of a section. */
  label?: string;
  incidents: IncidentSummary[];
}

function getListRows(incidents: IncidentSummary[], columnCount: number): ListRowData[] {
  const sections = {
    Open: incidents.filter(incident => !incident.closedAt),
    Closed: incidents.filter(incident => incident.closedAt),
  };
  return Object.entries(sections).flatMap(([label, sectionIncidents]) =>
    splitIntoChunks(sectionIncidents, columnCount).map((rowIncidents, index) => ({
      key: `${label}-${index}`,
      label: index === 0 ? label : undefined,
      incidents: rowIncidents,
    })),
  );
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
        data={getListRows(incidents, columnCount)}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={[gridStyles.gutters, { paddingBottom }]}
        ListHeaderComponent={ListHeader}
        ListFooterComponent={
          <View style={getGridCellStyle(columnCount)}>
            <RecentlyDeletedRow />
          </View>
        }
        renderItem={({ item: row }) => (
          <>
            {row.label && (
              <View style={styles.label}>
                <SectionLabel>{row.label}</SectionLabel>
              </View>
            )}
            <View style={styles.row}>
              {row.incidents.map((incident, index) => (
                <View key={incident.id} style={getGridCellStyle(columnCount)}>
                  <IncidentRow
                    incident={incident}
                    nowMs={nowMs}
                    hasLeftNeighbor={index > 0}
                    onOpen={onOpen}
                    onDelete={setIncidentToDelete}
                  />
                </View>
              ))}
            </View>
          </>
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
    </View>
  );
}

/** Renders nothing while Recently deleted is empty. */
export function RecentlyDeletedRow(): ReactElement | null {
  const navigation = useNavigation<AppNavigation>();
  const items = useAppSelector(selectDeletedItems);
  const periodCount = items.filter(item => item.period).length;
  const incidentCount = items.length - periodCount;
  const counts = [
    incidentCount > 0 && formatCount(incidentCount, 'incident'),
    periodCount > 0 && formatCount(periodCount, 'period'),
  ];
  return items.length === 0 ? null : (
    <Card style={styles.recentlyDeleted}>
      <ListRow
        title="Recently deleted"
        subtitle={counts.filter(Boolean).join(', ')}
        leading={<IconTile icon="trash" tone="neutral" />}
        trailing={<Icon name="chevronRight" size={18} color="textSecondary" />}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the list's gutters.
  header: { marginHorizontal: -gridStyles.gutters.paddingHorizontal },
  row: { flexDirection: 'row' },
  recentlyDeleted: { paddingVertical: spacing.xs },
  label: {
    paddingHorizontal: spacing.lg - gridStyles.gutters.paddingHorizontal,
    paddingBottom: spacing.sm,
  },
});
