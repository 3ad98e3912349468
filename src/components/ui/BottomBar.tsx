import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useBottomInset } from '../../hooks/useKeyboardInset';
import { commonStyles } from '../../theme/commonStyles';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

interface Props {
  children: ReactNode;
  /** Applies to the content column. */
  style?: StyleProp<ViewStyle>;
}

/** The bar at the bottom of a screen. It stays above the keyboard. */
export default function BottomBar({ children, style }: Props): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={[commonStyles.column, styles.content, style]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.dock,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
