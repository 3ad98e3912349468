import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ConfirmDialog from '../../../../components/ui/ConfirmDialog';
import IconButton from '../../../../components/ui/IconButton';
import { getUsedRowNumbers } from '../../../../domain/fields/tableRows';
import { useAppSelector } from '../../../../redux/hooks';
import { selectFieldValues } from '../../../../redux/periodContent/selectors';
import { useFieldListContext } from '../FieldListContext';
import { ROW_BUTTON_OVERHANG } from '../model/itemHeight';
import type { ListItemOf } from '../model/listItem';
import RowTitle from './RowTitle';

interface Props {
  item: ListItemOf<'tableRowTitle'>;
}

export default function TableRowTitle({ item }: Props): ReactElement {
  const { title, tableId, rowNumber, isLastRow } = item;
  const { periodId, template, onClearRow, onStopEditing } = useFieldListContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const isUsed = useAppSelector(state =>
    getUsedRowNumbers(tableId, selectFieldValues(state, periodId, template.code)).includes(
      rowNumber,
    ),
  );

  function requestClear(): void {
    onStopEditing();
    if (isUsed) {
      setIsConfirming(true);
    } else {
      onClearRow(tableId, rowNumber);
    }
  }

  return (
    <View style={styles.row}>
      <RowTitle title={title} />
      {isUsed && (
        <IconButton icon="trash" variant="plain" label={`Clear ${title}`} onPress={requestClear} />
      )}
      {!isUsed && isLastRow && rowNumber > 1 && (
        <IconButton icon="close" variant="plain" label={`Remove ${title}`} onPress={requestClear} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`Clear ${title}?`}
          message="Everything in this row will be deleted. Other rows keep their numbers."
          confirmLabel="Clear"
          onConfirm={() => onClearRow(tableId, rowNumber)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -ROW_BUTTON_OVERHANG,
  },
});
