import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  LazyScrollView,
  useScaledColumnCount,
} from '../../../../components/ui';
import type { BoardProps } from '../../../../components/useBoardEdits';
import { getBoardSections } from '../../../../domain/board/boardSections';
import { findPlacement } from '../../../../domain/roster/placements';
import { MS_PER_MINUTE } from '../../../../domain/time/duration';
import { useNow } from '../../../../hooks/useNow';
import { spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';
import { getTileLines, type Segment } from '../../tileLines';
import { getHeadingContent, getTileContent } from '../../unitText';
import DivisionSheet from './DivisionSheet';
import MoveSheet from './MoveSheet';
import SectionHeading from './SectionHeading';
import UnitTile from './UnitTile';

interface Props extends BoardProps {
  /** At the standard text size. */
  columnCount: number;
  onAddUnits: () => void;
}

export default function UnitsPanel({ columnCount, onAddUnits, ...board }: Props): ReactElement {
  const styles = useStyles();
  const [movedUnitId, setMovedUnitId] = useState<string | null>(null);
  const [editedDivision, setEditedDivision] = useState<string | null>(null);
  const [areReleasedShown, setAreReleasedShown] = useState(false);
  const toggleReleased = useCallback(() => setAreReleasedShown(areShown => !areShown), []);
  // A move can be newer than the last tick, also after the device clock was set forward.
  const nowMs = Math.max(useNow(MS_PER_MINUTE), Date.now());
  const scaledColumnCount = useScaledColumnCount(columnCount);
  const movedPlacement = movedUnitId === null ? undefined : findPlacement(board.data, movedUnitId);
  const lines = getTileLines(getBoardSections(board.data), scaledColumnCount, areReleasedShown);

  function renderSegment({ key, section, placements, span }: Segment, index: number): ReactElement {
    return (
      <View key={key} style={[styles.segment, { flex: span }, !section && styles.continuation]}>
        {index > 0 && <View style={styles.separator} />}
        {section && (
          <SectionHeading
            {...getHeadingContent(board.data, section)}
            areReleasedShown={areReleasedShown}
            onToggleReleased={toggleReleased}
            onEditDivision={setEditedDivision}
          />
        )}
        {placements.map(placement => (
          <UnitTile
            key={placement.unit.id}
            {...getTileContent(board, placement, nowMs)}
            columnCount={span}
            onPress={setMovedUnitId}
          />
        ))}
      </View>
    );
  }

  if (lines.length === 0) {
    return (
      <EmptyState
        icon="users"
        title="No units yet"
        message="Add them as they arrive, then tap one to assign it. Each move is saved with its time."
      >
        <Button label="Add the first units" icon="plus" onPress={onAddUnits} />
      </EmptyState>
    );
  }
  return (
    <>
      <LazyScrollView batchSize={8} contentStyle={styles.content}>
        {lines.map(line => (
          <View key={line[0]!.key} style={styles.line}>
            {line.map(renderSegment)}
          </View>
        ))}
      </LazyScrollView>
      {movedPlacement && (
        <MoveSheet {...board} placement={movedPlacement} onClose={() => setMovedUnitId(null)} />
      )}
      {editedDivision !== null && (
        <DivisionSheet {...board} name={editedDivision} onClose={() => setEditedDivision(null)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg - spacing.xs, paddingBottom: spacing.xxxl },
  line: { flexDirection: 'row' },
  segment: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  continuation: { paddingTop: spacing.sm },
  separator: {
    position: 'absolute',
    top: spacing.sm,
    bottom: 0,
    left: -1,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.controlBorder,
  },
}));
