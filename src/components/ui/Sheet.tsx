import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFooterShown } from '../../hooks/useIsFooterShown';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import AppText from './AppText';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import Overlay from './Overlay';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
}

export default function Sheet({ title, onClose, children, footer }: Props): ReactElement {
  const { isTablet } = useLayout();
  const isFooterShown = useIsFooterShown();
  return (
    <Overlay role="dialog" label={title} isCentered={isTablet} onClose={onClose}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
      </View>
      <FormScrollView contentStyle={styles.section}>{children}</FormScrollView>
      {footer && isFooterShown ? (
        <View style={[styles.section, styles.footer]}>{footer}</View>
      ) : null}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1, marginLeft: sizes.touchTarget, textAlign: 'center' },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
