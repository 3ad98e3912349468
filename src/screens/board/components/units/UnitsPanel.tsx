import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button, EmptyState, useScaledColumnCount } from '../../../../components/ui';
import type { BoardProps } from '../../../../components/useBoardEdits';
import { getBoardSections } from '../../../../domain/board/boardSections';
import { findPlacement } from '../../../../domain/roster/placements';
import { spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';
import { getTileLines, type Segment } from '../../tileLines';
import { getTileContent } from '../../unitText';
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
  const scaledColumnCount = useScaledColumnCount(columnCount);
  const movedPlacement = movedUnitId === null ? undefined : findPlacement(board.data, movedUnitId);
  const lines = getTileLines(getBoardSections(board.data), scaledColumnCount, areReleasedShown);

  function renderSegment({ key, section, placements, span }: Segment, index: number): ReactElement {
    return (
      <View key={key} style={[{ flex: span }, !section && styles.continuation]}>
        {index > 0 && <View style={styles.separator} />}
        {section && (
          <View style={styles.cell}>
            <SectionHeading
              data={board.data}
              section={section}
              areReleasedShown={areReleasedShown}
              onToggleReleased={() => setAreReleasedShown(!areReleasedShown)}
              onEditDivision={setEditedDivision}
            />
          </View>
        )}
        <View style={styles.row}>
          {placements.map(placement => (
            <View key={placement.unit.id} style={[styles.cell, { width: `${100 / span}%` }]}>
              <UnitTile {...getTileContent(board, placement)} onPress={setMovedUnitId} />
            </View>
          ))}
        </View>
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
      <FlatList
        data={lines}
        initialNumToRender={12}
        windowSize={5}
        contentContainerStyle={styles.content}
        keyExtractor={line => line[0]!.key}
        renderItem={({ item }) => <View style={styles.row}>{item.map(renderSegment)}</View>}
      />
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
  row: { flexDirection: 'row' },
  cell: { paddingHorizontal: spacing.xs },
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
