import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/metrics';

/** The box that text inputs and picker buttons share. */
export const useFieldBoxStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.fieldFocused },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
