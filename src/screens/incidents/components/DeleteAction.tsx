import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import AppText from '../../../components/ui/AppText';
import Touchable from '../../../components/ui/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

interface Props {
  isRevealed: boolean;
  onPress: () => void;
}

/** Keeps its width while hidden, because the swipe measures it before it is revealed. */
export default function DeleteAction({ isRevealed, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      {isRevealed && (
        <Touchable onPress={onPress} style={styles.button}>
          <Icon name="trash" color="onFill" />
          <AppText variant="subheading" color="onFill" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Delete
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { width: 96, paddingLeft: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.dangerFill,
  },
}));
