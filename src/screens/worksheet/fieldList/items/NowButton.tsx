import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/ui/Button';
import { getFieldName } from '../../../../domain/fields/fieldName';
import type { Field } from '../../../../domain/template';
import { useAppDispatch } from '../../../../redux/hooks';
import { spacing } from '../../../../theme/metrics';
import { enterCurrentTime } from '../../editing/fieldThunks';
import { useFieldListContext } from '../FieldListContext';

interface Props {
  field: Field;
}

function NowButton({ field }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { periodId, template } = useFieldListContext();
  return (
    <Button
      label="Now"
      accessibleName={`Now, ${getFieldName(field)}`}
      variant="tinted"
      isCompact
      onPress={() => dispatch(enterCurrentTime(periodId, template.code, field))}
      style={styles.button}
    />
  );
}

export default memo(NowButton);

const styles = StyleSheet.create({
  button: { minWidth: '40%', marginLeft: spacing.xs },
});
