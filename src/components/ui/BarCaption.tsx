import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import AppText from './AppText';

interface Props {
  color?: ColorName;
  /** Whether this caption gives way when its row is too narrow. */
  isShrinkable?: boolean;
  children: string;
}

/** One line of small text in a top bar. */
export default function BarCaption(props: Props): ReactElement {
  const { color = 'textSecondary', isShrinkable, children } = props;
  return (
    <AppText
      variant="caption"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={isShrinkable ? styles.shrinkable : styles.fixed}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
});
