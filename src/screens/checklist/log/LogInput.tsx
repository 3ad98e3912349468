import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText';
import BottomBar from '../../../components/ui/BottomBar';
import IconButton from '../../../components/ui/IconButton';
import TextField from '../../../components/ui/TextField';
import { formatTime } from '../../../domain/timestamp';
import { selectLogEntry, type RunKey } from '../../../redux/checklists/selectors';
import { useAppSelector } from '../../../redux/hooks';
import { sizes } from '../../../theme/metrics';
import type { NoteDraft } from '../useNoteDraft';

interface Props {
  runKey: RunKey;
  draft: NoteDraft;
}

const LABEL = 'Log an event or decision';

export default function LogInput({ runKey, draft }: Props): ReactElement {
  const startedAt = useAppSelector(state => selectLogEntry(state, runKey, draft.entryId)?.at);

  function changeText(text: string): void {
    draft.changeText(text);
    // Whatever is typed after erasing everything is a new event, with its own time.
    if (text.trim() === '') {
      draft.finishEntry(text);
    }
  }

  return (
    <BottomBar>
      {startedAt && (
        <AppText variant="caption" color="textSecondary">
          {`Entry at ${formatTime(startedAt)} · saves as you type`}
        </AppText>
      )}
      <TextField
        label={LABEL}
        isLabelHidden
        placeholder={LABEL}
        value={draft.text}
        onChangeText={changeText}
        onBlur={() => draft.finishEntry('')}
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
  input: { minHeight: sizes.touchTarget, maxHeight: 112 },
});
