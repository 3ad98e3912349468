import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radius } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { createThemedStyles } from '../../theme/useTheme';
import Icon from '../icons/Icon';
import type { IconName } from '../icons/iconPaths';
import { memoizeControl } from './memoizeControl';
import Touchable from './Touchable';

const ICON_COLORS = {
  card: 'text',
  secondary: 'text',
  tinted: 'accent',
  primary: 'onFill',
  plain: 'text',
} satisfies Record<string, ColorName>;

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
  isSelected?: boolean;
  /** Counts every tap of a quick series. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

function IconButton(props: Props): ReactElement {
  const {
    icon,
    label,
    onPress,
    variant = 'card',
    isDisabled,
    isSelected,
    isRepeatable,
    style,
  } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isSelected={isSelected}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={isSelected ? 'accent' : ICON_COLORS[variant]} />
    </Touchable>
  );
}

export default memoizeControl(IconButton);

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  card: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  secondary: { backgroundColor: colors.neutralTint },
  tinted: { backgroundColor: colors.accentTint },
  primary: { backgroundColor: colors.accentFill },
  plain: {},
  selected: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { opacity: 0.4 },
}));
