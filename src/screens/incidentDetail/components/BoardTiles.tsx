import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../components/icons/iconPaths';
import { AppText, IconTile, Touchable } from '../../../components/ui';
import { getRosterSummary } from '../../../domain/board/boardSections';
import { formatCount } from '../../../domain/text/counts';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useColumnCount } from '../../../hooks/useLayout';
import type { AppNavigation, BoardTab } from '../../../navigation/routes';
import { selectIncidentData } from '../../../redux/records/selectors';
import { selectTimelineEventCount } from '../../../redux/timeline/selectors';
import {
  commonStyles,
  getCardStyle,
  getGridCellStyle,
  gridStyles,
} from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';

const MIN_TILE_WIDTH = 156;

interface Tile {
  tab: BoardTab;
  icon: IconName;
  title: string;
  summary: string;
}

interface Props {
  incidentId: string;
}

/** Opens the Board at its units or at its timeline. */
export default function BoardTiles({ incidentId }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const rosterSummary = useFocusedSelector(state => {
    const data = selectIncidentData(state, incidentId);
    return data && getRosterSummary(data);
  });
  const eventCount = useFocusedSelector(state => selectTimelineEventCount(state, incidentId));
  const isLoaded = rosterSummary !== undefined;
  const tiles: Tile[] = [
    { tab: 'units', icon: 'users', title: 'Board', summary: rosterSummary ?? 'Units' },
    {
      tab: 'timeline',
      icon: 'list',
      title: 'Timeline',
      summary: isLoaded ? formatCount(eventCount, 'event') : 'Events',
    },
  ];
  const columnCount = useColumnCount(MIN_TILE_WIDTH, tiles.length);

  return (
    <View style={[gridStyles.gutters, gridStyles.rows]}>
      {tiles.map(({ tab, icon, title, summary }) => (
        <View key={tab} style={getGridCellStyle(columnCount)}>
          <Touchable
            aria-label={`${title}, ${summary}`}
            onPress={() => navigation.navigate('Board', { incidentId, tab })}
            style={styles.tile}
          >
            <IconTile icon={icon} size={36} />
            <View style={commonStyles.fill}>
              <AppText variant="heading">{title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {summary}
              </AppText>
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  tile: {
    ...getCardStyle(theme),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
}));
