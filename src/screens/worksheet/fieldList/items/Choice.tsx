import { memo, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import CheckboxMark from '../../../../components/ui/CheckboxMark';
import Touchable from '../../../../components/ui/Touchable';
import { getFieldName } from '../../../../domain/fields/fieldName';
import type { Field } from '../../../../domain/template';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { radius, spacing } from '../../../../theme/metrics';
import { useCheckbox } from '../../editing/useCheckbox';
import { useFieldListContext } from '../FieldListContext';
import FieldHighlight from './FieldHighlight';

interface Props {
  field: Field;
  width: DimensionValue;
  height: number;
  isActive: boolean;
  isHighlighted: boolean;
}

function Choice({ field, width, height, isActive, isHighlighted }: Props): ReactElement {
  const styles = useStyles();
  const { periodId, template } = useFieldListContext();
  const { isChecked, toggleCheckbox } = useCheckbox(periodId, template.code, field);
  return (
    <Touchable
      role="checkbox"
      aria-label={getFieldName(field)}
      aria-checked={isChecked}
      onPress={toggleCheckbox}
      style={[styles.choice, { width, height }]}
    >
      {isHighlighted && <FieldHighlight />}
      {isActive && <View style={styles.outline} />}
      <CheckboxMark isChecked={isChecked} />
      <AppText style={styles.label}>{field.label}</AppText>
    </Touchable>
  );
}

export default memo(Choice);

const useStyles = createThemedStyles(({ colors }) => ({
  choice: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, minWidth: 0, marginHorizontal: spacing.sm },
  outline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -spacing.sm,
    right: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
