import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import AppText from './AppText';
import BarCaption from './BarCaption';
import IconButton from './IconButton';

const BACK_BUTTONS = {
  back: { icon: 'chevronLeft', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface Props {
  title: string;
  subtitle?: ReactNode;
  onBack: () => void;
  backKind?: keyof typeof BACK_BUTTONS;
  /** Trailing icon buttons. */
  children?: ReactNode;
}

export default function TopBar(props: Props): ReactElement {
  const { title, subtitle, onBack, backKind = 'back', children } = props;
  const isRegular = !useLayout().isNarrow;
  return (
    <View style={commonStyles.topBar}>
      <IconButton {...BACK_BUTTONS[backKind]} onPress={onBack} />
      <View style={[commonStyles.fill, isRegular && styles.indented]}>
        <AppText
          role="heading"
          variant={isRegular ? 'title' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? <BarCaption>{subtitle}</BarCaption> : subtitle}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  indented: { paddingLeft: spacing.xs },
});
