import type { ReactElement } from 'react';
import { AppText, CheckboxMark, Touchable } from '../../../../components/ui';
import { getFieldName } from '../../../../domain/fields/templateFields';
import type { Field, WorksheetCode } from '../../../../domain/formModel/template';
import { useAppDispatch, useAppSelector } from '../../../../redux/hooks';
import { selectFieldValue } from '../../../../redux/worksheets/selectors';
import { commonStyles } from '../../../../theme/commonStyles';
import { radius, sizes, spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { createThemedStyles } from '../../../../theme/useTheme';
import { toggleField } from '../fieldThunks';

interface Checkbox {
  isChecked: boolean;
  toggleCheckbox: () => void;
}

export function useCheckbox(periodId: string, templateCode: WorksheetCode, field: Field): Checkbox {
  const dispatch = useAppDispatch();
  const isChecked = useAppSelector(
    state => selectFieldValue(state, periodId, templateCode, field.id) === true,
  );
  return { isChecked, toggleCheckbox: () => dispatch(toggleField(periodId, templateCode, field)) };
}

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  field: Field;
}

export default function CheckboxToggle({ periodId, templateCode, field }: Props): ReactElement {
  const styles = useStyles();
  const { isChecked, toggleCheckbox } = useCheckbox(periodId, templateCode, field);
  return (
    <Touchable
      role="switch"
      aria-label={getFieldName(field)}
      aria-checked={isChecked}
      onPress={toggleCheckbox}
      style={[styles.toggle, isChecked && styles.checked]}
    >
      <CheckboxMark isChecked={isChecked} />
      <AppText
        variant="heading"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={commonStyles.fill}
      >
        {field.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    minHeight: sizes.mainButton,
    maxHeight: 2 * sizes.mainButton,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.successTint },
}));
