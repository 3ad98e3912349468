import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import Icon from '../icons/Icon';

interface Props {
  isChecked: boolean;
}

/** Decorative: the enclosing row has the checkbox role and state. */
export default function CheckboxMark({ isChecked }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="check" size={18} color="onFill" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.successFill, backgroundColor: colors.successFill },
}));
