import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Icon from '../icons/Icon';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import { useFieldBoxStyles } from '../ui/useFieldBoxStyles';

interface Props {
  mode: 'date' | 'time';
  label: string;
  value: string;
  isOpen: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

export default function PickerButton(props: Props): ReactElement {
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
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flexGrow: 3 },
  time: { flexGrow: 1 },
});
