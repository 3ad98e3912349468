import { memo, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { AppText, CheckboxMark, Touchable } from '../../../../components/ui';
import { getFieldName } from '../../../../domain/fields/templateFields';
import type { Field } from '../../../../domain/formModel/template';
import { useLayout } from '../../../../hooks/useLayout';
import { radius, spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';
import { useCheckbox } from '../../editing/components/CheckboxToggle';
import { useFieldListContext } from '../FieldListContext';
import type { Cursor } from '../useListState';
import { CursorMarker } from './SectionScrollView';

const MAX_SHORT_LABEL_LENGTH = 7;

/** An option whose label does not fit its column takes the width that it needs. */
function getColumnCount(fields: Field[], isTablet: boolean): number {
  const hasShortLabels = fields.every(({ label }) => label.length <= MAX_SHORT_LABEL_LENGTH);
  const maxShortColumnCount = isTablet ? 5 : 3;
  // Four options make two lines of two, not three and one.
  const lineCount = Math.ceil(fields.length / (hasShortLabels ? maxShortColumnCount : 2));
  return Math.ceil(fields.length / lineCount);
}

interface Props {
  fields: Field[];
  cursor: Cursor | null;
}

export default function Choices({ fields, cursor }: Props): ReactElement {
  const styles = useStyles();
  const minWidth = `${Math.floor(99 / getColumnCount(fields, useLayout().isTablet))}%` as const;
  const label = fields[0]?.choiceGroup?.label;
  return (
    <>
      {label ? (
        <AppText aria-hidden variant="label" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      <View style={styles.grid}>
        {fields.map(field => (
          <Choice
            key={field.id}
            field={field}
            minWidth={minWidth}
            cursor={cursor?.field.id === field.id ? cursor : null}
          />
        ))}
      </View>
    </>
  );
}

interface ChoiceProps {
  field: Field;
  minWidth: DimensionValue;
  cursor: Cursor | null;
}

const Choice = memo(function Checkbox({ field, minWidth, cursor }: ChoiceProps): ReactElement {
  const styles = useStyles();
  const { periodId, template } = useFieldListContext();
  const { isChecked, toggleCheckbox } = useCheckbox(periodId, template.code, field);
  return (
    <Touchable
      role="checkbox"
      aria-label={getFieldName(field)}
      aria-checked={isChecked}
      onPress={toggleCheckbox}
      style={[styles.choice, { minWidth }]}
    >
      {cursor && <CursorMarker cursor={cursor} />}
      {cursor?.isEditing && <View style={styles.outline} />}
      <CheckboxMark isChecked={isChecked} />
      <AppText style={styles.label}>{field.label}</AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1, minWidth: 0, marginHorizontal: spacing.sm },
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
