import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../../components/icons/Icon';
import { AccentGradient, Touchable } from '../../../components/ui';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';

interface Props {
  onPress: () => void;
}

export default function NewIncidentButton({ onPress }: Props): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Touchable aria-label="New incident" onPress={onPress} style={[styles.button, { bottom }]}>
      <AccentGradient />
      <Icon name="plus" size={30} color="onFill" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.accent,
  },
}));
