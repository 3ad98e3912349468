import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import CardSegment from '../../../../components/ui/CardSegment';
import { commonStyles } from '../../../../theme/commonStyles';
import { CARD_GAP, CARD_PADDING, ITEM_PADDING, type ListCell } from '../model/listLayout';
import type { ActiveField } from '../useActiveField';
import AddRowButton from './AddRowButton';
import FieldHighlight from './FieldHighlight';
import ItemContent from './ItemContent';
import TriageStripe from './TriageStripe';

interface Props {
  cell: ListCell;
  /** Null unless the active field is in this cell. */
  activeField: ActiveField | null;
  /** Undefined unless the highlighted field is in this cell. */
  highlightedId: string | undefined;
}

function Cell({ cell, activeField, highlightedId }: Props): ReactElement {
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
            {'field' in item && highlightedId !== undefined && <FieldHighlight />}
            {'field' in item && <TriageStripe fieldId={item.field.id} />}
            <ItemContent item={item} activeField={activeField} highlightedId={highlightedId} />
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
});
