import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, EmptyState, TileGrid, useScaledColumnCount } from '../../../../components/ui';
import { getBoardSections, type BoardSection } from '../../../../domain/board/boardSections';
import { findPlacement, type Placement } from '../../../../domain/roster/placements';
import { splitIntoChunks } from '../../../../domain/splitIntoChunks';
import { spacing } from '../../../../theme/metrics';
import { getTileContent } from '../../unitText';
import type { BoardProps } from '../../useBoardEdits';
import DivisionSheet from './DivisionSheet';
import MoveSheet from './MoveSheet';
import SectionHeading from './SectionHeading';
import UnitTile from './UnitTile';

/** One line of tiles. The first line of a section also has its heading. */
interface Line {
  key: string;
  section: BoardSection | null;
  placements: Placement[];
}

function getLines(section: BoardSection, columnCount: number, isFolded: boolean): Line[] {
  const chunks = isFolded ? [[]] : splitIntoChunks(section.placements, columnCount);
  return chunks.map((placements, index) => ({
    key: `${section.key}/${index}`,
    section: index === 0 ? section : null,
    placements,
  }));
}

interface Props extends BoardProps {
  /** At the standard text size. */
  columnCount: number;
  onAddUnits: () => void;
}

export default function UnitsPanel({ columnCount, onAddUnits, ...board }: Props): ReactElement {
  const [movedUnitId, setMovedUnitId] = useState<string | null>(null);
  const [editedDivision, setEditedDivision] = useState<string | null>(null);
  const [areReleasedShown, setAreReleasedShown] = useState(false);
  const scaledColumnCount = useScaledColumnCount(columnCount);
  const movedPlacement = movedUnitId === null ? undefined : findPlacement(board.data, movedUnitId);
  const lines = getBoardSections(board.data).flatMap(section =>
    getLines(section, scaledColumnCount, section.area === 'released' && !areReleasedShown),
  );

  function renderLine({ section, placements }: Line): ReactElement {
    return (
      <View style={!section && styles.furtherLine}>
        {section && (
          <SectionHeading
            data={board.data}
            section={section}
            areReleasedShown={areReleasedShown}
            onToggleReleased={() => setAreReleasedShown(!areReleasedShown)}
            onEditDivision={setEditedDivision}
          />
        )}
        <TileGrid columnCount={columnCount}>
          {placements.map(placement => (
            <UnitTile
              key={placement.unit.id}
              {...getTileContent(board, placement)}
              onPress={setMovedUnitId}
            />
          ))}
        </TileGrid>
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
        renderItem={({ item }) => renderLine(item)}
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  furtherLine: { paddingTop: spacing.sm },
});
