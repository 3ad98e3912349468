import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatDate, formatTime, type Timestamp } from '../../domain/time/timestamp';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/metrics';
import Icon from '../icons/Icon';
import { AppText, FieldLabel, FieldMessage, Touchable, useFieldBoxStyles } from '../ui';

interface Props {
  label: string;
  value: Timestamp;
  error?: string;
  /** Receives `YYYY-MM-DD HH:mm`. */
  onChange: (wallClock: string) => void;
  /** The label of the form's one open picker, which may belong to another field. */
  openPickerLabel: string | null;
  onOpenPickerChange: (pickerLabel: string | null) => void;
}

export default function PeriodBoundField(props: Props): ReactElement {
  const { label, value, error, onChange, openPickerLabel, onOpenPickerChange } = props;
  const { DateTimePicker } = useServices();
  const date = formatDate(value);
  const time = formatTime(value);
  const pickers = [
    { mode: 'date', label: `${label} date`, value: date },
    { mode: 'time', label: `${label} time`, value: time },
  ] as const;
  const openPicker = pickers.find(picker => picker.label === openPickerLabel);

  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.buttons}>
        {pickers.map(picker => (
          <PickerButton
            key={picker.mode}
            {...picker}
            isOpen={picker === openPicker}
            isInvalid={error !== undefined}
            onPress={() => {
              Keyboard.dismiss();
              onOpenPickerChange(picker === openPicker ? null : picker.label);
            }}
          />
        ))}
      </View>
      {openPicker && (
        <DateTimePicker
          key={openPicker.mode}
          {...openPicker}
          onChange={picked =>
            onChange(openPicker.mode === 'date' ? `${picked} ${time}` : `${date} ${picked}`)
          }
          onClose={() => onOpenPickerChange(null)}
        />
      )}
      {error !== undefined && <FieldMessage message={error} />}
    </View>
  );
}

interface PickerButtonProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  isOpen: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

function PickerButton(props: PickerButtonProps): ReactElement {
  const { mode, label, value, isOpen, isInvalid, onPress } = props;
  const boxStyles = useFieldBoxStyles();
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[
        boxStyles.box,
        styles.button,
        styles[mode],
        isOpen && boxStyles.focused,
        isInvalid && boxStyles.invalid,
      ]}
    >
      <Icon
        name={mode === 'date' ? 'calendar' : 'clock'}
        size={18}
        color={isOpen ? 'accent' : 'textSecondary'}
      />
      <AppText variant="bodyStrong">{value}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flexGrow: 3 },
  time: { flexGrow: 1 },
});
