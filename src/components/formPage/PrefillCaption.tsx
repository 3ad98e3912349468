import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** In dp, at the default text size. */
const FULL_TEXT_WIDTH = 360;

interface Props {
  onEditPeriod: () => void;
}

export default function PrefillCaption({ onEditPeriod }: Props): ReactElement {
  const { width, fontScale } = useLayout();
  const isNarrow = width / fontScale < FULL_TEXT_WIDTH;
  return (
    <Touchable aria-label="Edit in OP" onPress={onEditPeriod} style={styles.caption}>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Header comes from the {isNarrow ? 'OP' : 'operational period'} ·
      </AppText>
      <AppText variant="caption" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Edit in OP
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    alignSelf: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
