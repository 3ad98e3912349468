import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { spacing } from '../../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import FieldMessage from './FieldMessage';
import IconTile from './IconTile';
import Overlay from './Overlay';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'danger' | 'warning';
  /** The dialog closes once this resolves. If it rejects, the dialog shows `failureMessage`. */
  onConfirm: () => unknown;
  onClose: () => void;
  failureMessage?: string;
}

export default function ConfirmDialog(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', tone = 'danger' } = props;
  const { onConfirm, onClose, failureMessage = 'That did not work. Try again.' } = props;
  const { runAction, isRunning, hasFailed } = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  // A running action cannot be canceled.
  function closeUnlessRunning(): void {
    if (!isRunning) {
      onClose();
    }
  }

  return (
    <Overlay role="alertdialog" label={title} isCentered onClose={closeUnlessRunning}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <IconTile icon="alert" tone={tone} size={44} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {hasFailed && <FieldMessage message={failureMessage} />}
        <View style={styles.buttons}>
          <Button
            label={cancelLabel}
            variant="secondary"
            isDisabled={isRunning}
            onPress={onClose}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            variant={tone === 'danger' ? 'danger' : 'primary'}
            isBusy={isRunning}
            onPress={runAction}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl },
  texts: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  button: { flexGrow: 1, minWidth: '40%' },
});
