import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '../../../../components/ui/AppText';
import { getFieldName } from '../../../../domain/fields/fieldName';
import type { Field } from '../../../../domain/template';
import { useAppSelector } from '../../../../redux/hooks';
import { selectDisplayText, selectFieldWarning } from '../../../../redux/formulas/selectors';
import { commonStyles } from '../../../../theme/commonStyles';
import { createThemedStyles } from '../../../../theme/createThemedStyles';
import { radius, spacing } from '../../../../theme/metrics';
import { useFieldListContext } from '../FieldListContext';

interface Props {
  field: Field;
}

function Total({ field }: Props): ReactElement {
  const styles = useStyles();
  const { periodId, template } = useFieldListContext();
  const text = useAppSelector(state => selectDisplayText(state, periodId, template, field));
  const warning = useAppSelector(state => selectFieldWarning(state, periodId, template, field));
  // A round's result is a sentence, which needs the full width.
  const isSentence = field.formula?.kind === 'roundResult';

  return (
    <View
      accessible
      role="group"
      aria-label={[getFieldName(field), text || 'blank', warning].filter(Boolean).join(', ')}
      style={[styles.total, warning !== null && styles.warning]}
    >
      <View style={!isSentence && styles.row}>
        <AppText
          color={warning ? 'danger' : 'textSecondary'}
          style={!isSentence && commonStyles.fill}
        >
          {field.label}
        </AppText>
        <AppText
          variant={isSentence ? 'subheading' : 'heading'}
          color={warning ? 'danger' : 'text'}
        >
          {text || '–'}
        </AppText>
      </View>
      {warning !== null && !isSentence && (
        <AppText variant="caption" color="danger">
          {warning}
        </AppText>
      )}
    </View>
  );
}

export default memo(Total);

const useStyles = createThemedStyles(({ colors }) => ({
  total: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.neutralTint,
  },
  warning: { backgroundColor: colors.dangerTint },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
