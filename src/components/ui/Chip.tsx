import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import Icon from '../icons/Icon';
import AppText from './AppText';
import { memoizeControl } from './memoizeControl';
import Touchable from './Touchable';

interface Props {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  isOnCard?: boolean;
  /** One of several chips that are selected independently. */
  isCheckbox?: boolean;
}

function Chip(props: Props): ReactElement {
  const { label, isSelected, onPress, isOnCard, isCheckbox } = props;
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'textSecondary';
  return (
    <Touchable
      {...(isCheckbox ? { role: 'checkbox', 'aria-checked': isSelected } : { isSelected })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isOnCard && styles.onCard, isSelected && styles.selected]}>
        {isCheckbox && <Icon name={isSelected ? 'check' : 'plus'} size={16} color={color} />}
        <AppText color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export default memoizeControl(Chip);

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  onCard: { borderColor: colors.neutralTint, backgroundColor: colors.neutralTint },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
