import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import AppText from './AppText';
import IconButton from './IconButton';

const BACK_BUTTONS = {
  back: { icon: 'chevronLeft', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

/** The longest title that fits beside three buttons of a phone at the larger size. */
const MAX_SHORT_TITLE_LENGTH = 17;

interface Props {
  title: string;
  /** For a title that the user typed: a long one is smaller and takes up to two lines. */
  wrapsTitle?: boolean;
  subtitle?: ReactNode;
  /** Shown in place of the title and subtitle. */
  titleReplacement?: ReactNode;
  onBack: () => void;
  backKind?: keyof typeof BACK_BUTTONS;
  /** Trailing icon buttons. */
  children?: ReactNode;
}

export default function TopBar(props: Props): ReactElement {
  const { title, wrapsTitle, subtitle, titleReplacement } = props;
  const { onBack, backKind = 'back', children } = props;
  const { isNarrow, isTablet } = useLayout();
  const isLongTitle = wrapsTitle && !isTablet && title.length > MAX_SHORT_TITLE_LENGTH;
  return (
    <View style={commonStyles.topBar}>
      <IconButton {...BACK_BUTTONS[backKind]} onPress={onBack} />
      {titleReplacement || (
        <View style={[commonStyles.fill, !isNarrow && styles.indented]}>
          <AppText
            role="heading"
            variant={isNarrow || isLongTitle ? 'heading' : 'title'}
            numberOfLines={wrapsTitle ? 2 : 1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {typeof subtitle === 'string' ? <BarCaption>{subtitle}</BarCaption> : subtitle}
        </View>
      )}
      {children}
    </View>
  );
}

interface BarCaptionProps {
  color?: ColorName;
  /** Whether this caption is truncated when its row is too narrow. */
  isShrinkable?: boolean;
  children: string;
}

/** One line of small text in a top bar. */
export function BarCaption(props: BarCaptionProps): ReactElement {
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
  indented: { paddingLeft: spacing.xs },
  shrinkable: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
});
