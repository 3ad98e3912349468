import { useContext, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { countCharacters } from '../../domain/incident/validation';
import { commonStyles } from '../../theme/commonStyles';
import { radius, sizes, spacing } from '../../theme/metrics';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import AppText from './AppText';
import { useDoubleTapGuard } from './DoubleTapGuard';
import FieldMessage from './FieldMessage';
import { FocusedFieldContext } from './FormScrollView';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  error?: string | null;
  /** Shows a character counter. Unlike `maxLength`, it never truncates a paste. */
  counterLimit?: number;
  /** Shown beside the input. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export default function TextField(props: Props): ReactElement {
  const { label, isLabelHidden, error, counterLimit, ...rest } = props;
  const { trailing, style, inputStyle, ...inputProps } = rest;
  const { colors } = useTheme();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const guardTap = useDoubleTapGuard();
  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View style={styles.row}>
        <TextInput
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          disableFullscreenUI
          {...inputProps}
          onFocus={event => {
            // The keyboard moves the layout, so a second tap would hit another control.
            guardTap();
            setIsFocused(true);
            setFocusedField?.(fieldRef.current);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            setFocusedField?.(null);
            inputProps.onBlur?.(event);
          }}
          style={[
            commonStyles.bareInput,
            boxStyles.box,
            styles.input,
            inputProps.multiline && styles.multiline,
            isFocused && boxStyles.focused,
            Boolean(error) && boxStyles.invalid,
            inputStyle,
          ]}
        />
        {trailing}
      </View>
      {error ? <FieldMessage message={error} /> : null}
      {counterLimit !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.counter}>
          {`${countCharacters(inputProps.value)}/${counterLimit}`}
        </AppText>
      )}
    </View>
  );
}

interface FieldLabelProps {
  children: string;
}

export function FieldLabel({ children }: FieldLabelProps): ReactElement {
  return (
    <AppText variant="label" color="textSecondary">
      {children}
    </AppText>
  );
}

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

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1, color: colors.text },
  multiline: { minHeight: 72, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
}));
