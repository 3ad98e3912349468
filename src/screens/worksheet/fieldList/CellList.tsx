import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import type { FieldTarget } from '../worksheetView';
import Cell from './items/Cell';
import { findFieldCell, hasField } from './model/cellLookup';
import type { ListCell } from './model/listLayout';
import type { ActiveField } from './useActiveField';
import type { ListScroll } from './useListScroll';

const HIGHLIGHT_TIMEOUT_MS = 3000;

/** In viewport heights. Mounting cells is most of the cost of opening the list. */
const INITIAL_WINDOW_SIZE = 3;
const WINDOW_SIZE = 5;

interface Props {
  cells: ListCell[];
  target: FieldTarget | null;
  activeField: ActiveField | null;
  scroll: ListScroll;
}

export default function CellList({ cells, target, activeField, scroll }: Props): ReactElement {
  const [initialIndex] = useState(() => findFieldCell(cells, target?.fieldId)?.index);
  // Expires, so that a cell does not flash again each time that it scrolls into view.
  const [expiredTarget, setExpiredTarget] = useState<FieldTarget | null>(null);
  const highlightedId =
    target?.isHighlighted && target !== expiredTarget ? target.fieldId : undefined;

  useEffect(() => {
    if (!target?.isHighlighted) {
      return undefined;
    }
    const timer = setTimeout(() => setExpiredTarget(target), HIGHLIGHT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [target]);

  return (
    <FlatList
      ref={scroll.listRef}
      testID="field-list"
      data={cells}
      keyExtractor={cell => cell.item.key}
      renderItem={({ item: cell }) => (
        <Cell
          cell={cell}
          activeField={hasField(cell.item, activeField?.field.id) ? activeField : null}
          highlightedId={hasField(cell.item, highlightedId) ? highlightedId : undefined}
        />
      )}
      getItemLayout={scroll.getItemLayout}
      initialScrollIndex={initialIndex}
      windowSize={scroll.hasUserScrolled || activeField ? WINDOW_SIZE : INITIAL_WINDOW_SIZE}
      // Android blurs an input that it detaches.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onScroll={scroll.handleScroll}
      scrollEventThrottle={16}
      onContentSizeChange={scroll.handleContentSizeChange}
      contentContainerStyle={[
        commonStyles.column,
        styles.content,
        { paddingBottom: scroll.footerHeight },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
