import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes, spacing } from '../../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  isOnCard?: boolean;
}

export default function Chip({ label, isSelected, onPress, isOnCard }: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'textSecondary';
  return (
    <Touchable isSelected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isOnCard && styles.onCard, isSelected && styles.selected]}>
        <AppText color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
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
