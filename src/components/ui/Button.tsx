import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/iconPaths';
import AppText from './AppText';
import { memoizeControl } from './memoizeControl';
import Touchable from './Touchable';

type Variant =
  'primary' | 'secondary' | 'tinted' | 'inverse' | 'card' | 'danger' | 'dangerTinted' | 'plain';

const VARIANT_COLORS: Record<Variant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onFill', fill: 'accentFill' },
  secondary: { text: 'text', fill: 'neutralTint' },
  tinted: { text: 'accent', fill: 'accentTint' },
  inverse: { text: 'accentFill', fill: 'onFill' },
  card: { text: 'accent', fill: 'card' },
  danger: { text: 'onFill', fill: 'dangerFill' },
  dangerTinted: { text: 'danger', fill: 'dangerTint' },
  plain: { text: 'accent' },
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Counts every tap of a quick series. */
  isRepeatable?: boolean;
  /** Distinguishes buttons that share a `label`. */
  accessibleName?: string;
  /** Caps the system text size where a row of buttons cannot wrap. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'primary', isCompact, icon, trailingIcon } = props;
  const { isDisabled, isBusy, isRepeatable, accessibleName, maxFontScale, style } = props;
  const { colors } = useTheme();
  const { text, fill } = VARIANT_COLORS[variant];
  const textColor = isDisabled ? 'textDisabled' : text;
  const iconSize = isCompact ? 18 : 20;
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        fill && { backgroundColor: colors[isDisabled ? 'neutralTint' : fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={textColor} />}
      <AppText
        variant={isCompact ? 'subheading' : 'heading'}
        color={textColor}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={textColor} />}
    </Touchable>
  );
}

export default memoizeControl(Button);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  regular: {
    minHeight: sizes.mainButton,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  compact: { gap: spacing.xs, paddingHorizontal: spacing.md, borderRadius: radius.field },
  label: { flexShrink: 1, textAlign: 'center' },
});
