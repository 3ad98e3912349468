import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { radius, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

/** The width that a rail covers, with the gaps on both sides of its buttons. */
export const BUTTON_RAIL_WIDTH = sizes.touchTarget + 2 * spacing.sm;

interface Props {
  corner: 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';
  isHorizontal?: boolean;
  children: ReactNode;
}

/** Icon buttons that float over the page's margin. */
export default function ButtonRail({ corner, isHorizontal, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        commonStyles.opaqueToGestures,
        styles.rail,
        styles[corner],
        isHorizontal && styles.horizontal,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  rail: {
    position: 'absolute',
    width: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.sm,
  },
  // A row reaches past the margin, so it needs an opaque background over the form's text.
  horizontal: {
    width: 'auto',
    flexDirection: 'row',
    gap: 0,
    borderRadius: radius.button,
    backgroundColor: colors.neutralTint,
    boxShadow: shadows.card,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
}));
