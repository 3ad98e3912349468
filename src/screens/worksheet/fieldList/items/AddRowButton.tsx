import type { ReactElement } from 'react';
import Button from '../../../../components/ui/Button';
import type { TemplateTable } from '../../../../domain/template';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { radius } from '../../../../theme/metrics';
import { useFieldListContext } from '../FieldListContext';

interface Props {
  table: TemplateTable;
  rowNumber: number;
}

export default function AddRowButton({ table, rowNumber }: Props): ReactElement {
  const styles = useStyles();
  const { onAddRow } = useFieldListContext();
  return (
    <Button
      label="Add row"
      accessibleName={`Add row, ${table.rowLabel}`}
      icon="plus"
      variant="tinted"
      onPress={() => onAddRow(table.id, rowNumber)}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    paddingVertical: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.accent,
  },
}));
