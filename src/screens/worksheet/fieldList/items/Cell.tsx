import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CardSegment from '../../../../components/ui/CardSegment';
import Highlight from '../../../../components/ui/Highlight';
import { commonStyles } from '../../../../theme/commonStyles';
import { radius, spacing } from '../../../../theme/metrics';
import { CARD_GAP, CARD_PADDING, ITEM_PADDING, type ListCell } from '../model/listLayout';
import type { ActiveField } from '../useActiveField';
import AddRowButton from './AddRowButton';
import ItemContent from './ItemContent';

interface Props {
  cell: ListCell;
  /** Null unless the active field is in this cell. */
  activeField: ActiveField | null;
  isHighlighted: boolean;
}

function Cell({ cell, activeField, isHighlighted }: Props): ReactElement {
  const { item, height, isFirst, isLast } = cell;
  return (
    <View testID="field-list-cell" style={[{ height }, isLast && styles.cardGap]}>
      {item.kind === 'addRow' ? (
        <AddRowButton table={item.table} rowNumber={item.rowNumber} />
      ) : (
        <CardSegment
          isFirst={isFirst}
          isLast={isLast}
          style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
        >
          <View style={commonStyles.fill}>
            {isHighlighted && (
              <View style={styles.highlight}>
                <Highlight borderRadius={radius.button} />
              </View>
            )}
            <ItemContent item={item} activeField={activeField} />
          </View>
        </CardSegment>
      )}
    </View>
  );
}

export default memo(Cell);

const styles = StyleSheet.create({
  cardGap: { paddingBottom: CARD_GAP },
  segment: { flex: 1, paddingVertical: ITEM_PADDING },
  first: { paddingTop: CARD_PADDING - 1 },
  last: { paddingBottom: CARD_PADDING - 1 },
  highlight: {
    position: 'absolute',
    top: -ITEM_PADDING,
    bottom: -ITEM_PADDING,
    left: -spacing.sm,
    right: -spacing.sm,
  },
});
