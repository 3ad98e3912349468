import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LOG_INPUT_LABEL, type LogDraft } from '../../../components/log/useLogDraft';
import { AppText, BottomBar, Button, IconButton, TextField } from '../../../components/ui';
import { formatTime } from '../../../domain/time/timestamp';
import { commonStyles } from '../../../theme/commonStyles';
import { sizes, spacing } from '../../../theme/metrics';

interface Props {
  draft: LogDraft;
}

export default function LogInput({ draft }: Props): ReactElement {
  const { startedAt, leadingTime } = draft;
  const [inputKey, setInputKey] = useState(draft.entryId);

  function logAtLeadingTime(): void {
    draft.finishAtLeadingTime();
    // Remounting discards a pending iOS autocorrection, which would log the text a second time.
    setInputKey(`after-${draft.entryId}`);
  }

  return (
    <BottomBar>
      {startedAt && (
        <View style={styles.status}>
          <AppText variant="caption" color="textSecondary" style={commonStyles.fill}>
            {`Entry at ${formatTime(startedAt)} · saves as you type`}
          </AppText>
          {leadingTime && (
            <Button
              label={`Log at ${formatTime(leadingTime)}`}
              variant="tinted"
              isCompact
              onPress={logAtLeadingTime}
            />
          )}
        </View>
      )}
      <TextField
        key={inputKey}
        label={LOG_INPUT_LABEL}
        isLabelHidden
        placeholder={LOG_INPUT_LABEL}
        value={draft.text}
        onChangeText={draft.changeText}
        onBlur={draft.finishEntry}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        inputStyle={styles.input}
        trailing={
          <IconButton
            icon="plus"
            label="Add to log"
            variant="primary"
            isDisabled={!startedAt}
            // The blur finishes the entry, after iOS has applied any pending autocorrection.
            onPress={() => Keyboard.dismiss()}
          />
        }
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { minHeight: sizes.touchTarget, maxHeight: 112 },
});
