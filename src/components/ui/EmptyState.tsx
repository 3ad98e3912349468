import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/themes';
import type { IconName } from '../icons/iconPaths';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** In dp. A shorter view omits the icon, so that the text and buttons fit. */
const MIN_HEIGHT_WITH_ICON = 320;

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

export default function EmptyState({ icon, tone, title, message, children }: Props): ReactElement {
  const [hasIcon, setHasIcon] = useState(true);
  return (
    <ScrollView
      style={commonStyles.fill}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, !hasIcon && styles.compact]}
      onLayout={event => setHasIcon(event.nativeEvent.layout.height >= MIN_HEIGHT_WITH_ICON)}
    >
      {hasIcon && <IconTile icon={icon} tone={tone} size={72} />}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert" tone="danger" title={title} message={message}>
      <Button label="Try again" icon="repeat" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxxl,
    paddingTop: spacing.lg,
    paddingBottom: sizes.mainButton,
  },
  compact: { paddingTop: 0, paddingBottom: 0 },
  title: { marginTop: spacing.lg, textAlign: 'center' },
  message: { maxWidth: '100%', marginTop: spacing.sm, textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xxl },
});
