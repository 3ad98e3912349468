import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFooterShown } from '../../hooks/useKeyboardInset';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import AppText from './AppText';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import Overlay from './Overlay';

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
}

export default function Sheet(props: Props): ReactElement {
  const { title, subtitle, onClose, children, footer } = props;
  const { isTablet } = useLayout();
  const isFooterShown = useIsFooterShown();
  return (
    <Overlay role="dialog" label={title} isCentered={isTablet} onClose={onClose}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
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
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
