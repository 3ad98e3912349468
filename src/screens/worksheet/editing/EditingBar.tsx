import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BottomBar, Button } from '../../../components/ui';
import { isTextField, isTimeField } from '../../../domain/fields/input';
import type { Field, WorksheetCode } from '../../../domain/formModel/template';
import { useBackPress } from '../../../hooks/useBackPress';
import { useBottomInset } from '../../../hooks/useKeyboardInset';
import { useLayout } from '../../../hooks/useLayout';
import { useAppDispatch } from '../../../redux/hooks';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import CheckboxToggle from './components/CheckboxToggle';
import DateStepper from './components/DateStepper';
import NameSuggestions from './components/NameSuggestions';
import { enterCurrentTime } from './fieldThunks';
import { useReservedKeyboardInset } from './useReservedKeyboardInset';

/** In dp. The shortcut bar of a hardware keyboard is shorter. */
const MIN_INSET_FOR_CONTROL = 150;

function BarButton(buttonProps: ComponentProps<typeof Button>): ReactElement {
  return (
    <Button
      variant="secondary"
      isCompact
      maxFontScale={MAX_BAR_FONT_SCALE}
      style={styles.button}
      {...buttonProps}
    />
  );
}

interface Props {
  periodId: string;
  templateCode: WorksheetCode;
  field: Field;
  /** Undefined on the first field. */
  onPrevious: (() => void) | undefined;
  /** Undefined on the last field. */
  onNext: (() => void) | undefined;
  onDone: () => void;
  onOpenSketch: (fieldId: string) => void;
  /** Shown above the controls. */
  children?: ReactNode;
}

/**
 * No button moves between two taps on Next: all four always show, and they stay at the keyboard's
 * height when a check box or sketch closes it.
 */
export default function EditingBar(props: Props): ReactElement {
  const { periodId, templateCode, field, onPrevious, onNext, onDone, onOpenSketch } = props;
  const dispatch = useAppDispatch();
  const { fontScale, isLandscapePhone } = useLayout();
  const hasIcons = fontScale <= 1;
  const reservedInset = useReservedKeyboardInset(isTextField(field));
  const spacerHeight = reservedInset - useBottomInset();
  const isControlBelow = reservedInset >= MIN_INSET_FOR_CONTROL;
  const fieldProps = { periodId, templateCode, field };
  const acceptsTime = isTimeField(field) || (isTextField(field) && !field.format);

  function finishEditing(): void {
    Keyboard.dismiss();
    onDone();
  }

  useBackPress(useIsFocused(), finishEditing);

  const control = (
    <>
      {field.type === 'checkbox' && <CheckboxToggle {...fieldProps} />}
      {field.type === 'drawing' && (
        <Button
          label="Open sketch"
          icon="pencil"
          variant="tinted"
          onPress={() => onOpenSketch(field.id)}
        />
      )}
    </>
  );

  return (
    <BottomBar style={styles.bar}>
      <View style={[styles.controls, isLandscapePhone && styles.sideBySide]}>
        <View style={[styles.controls, isLandscapePhone && commonStyles.fill]}>
          {field.suggests && (
            <NameSuggestions key={field.id} {...fieldProps} kind={field.suggests} />
          )}
          {isTimeField(field) && <DateStepper key={field.id} {...fieldProps} />}
          {props.children}
          {!isControlBelow && control}
        </View>
        <View style={[styles.buttons, isLandscapePhone && commonStyles.fill]}>
          <BarButton
            label="Prev"
            isRepeatable
            icon={hasIcons ? 'chevronLeft' : undefined}
            isDisabled={!onPrevious}
            onPress={() => onPrevious?.()}
          />
          <BarButton
            label="Next"
            isRepeatable
            trailingIcon={hasIcons ? 'chevronRight' : undefined}
            isDisabled={!onNext}
            onPress={() => onNext?.()}
          />
          <BarButton
            label="Now"
            icon={hasIcons ? 'clock' : undefined}
            isDisabled={!acceptsTime}
            onPress={() => dispatch(enterCurrentTime(periodId, templateCode, field))}
          />
          <BarButton label="Done" variant="primary" onPress={finishEditing} />
        </View>
      </View>
      {spacerHeight > 0 && (
        <View style={[styles.keyboardArea, { height: spacerHeight }]}>
          {isControlBelow && control}
        </View>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  keyboardArea: { justifyContent: 'center' },
  bar: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  controls: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: 0 },
});
