import type { ReactElement } from 'react';
import Icon from '../../components/icons/Icon';
import AppText from '../../components/ui/AppText';
import Touchable from '../../components/ui/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, sizes } from '../../theme/metrics';

interface Props {
  onPress: () => void;
}

export default function MaydayButton({ onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint="Goes to the Mayday section"
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="alert" size={18} color="onFill" strokeWidth={2.2} />
      <AppText variant="badge" color="onFill" allowFontScaling={false}>
        Mayday
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.mainButton,
    borderRadius: radius.button,
    backgroundColor: colors.dangerFill,
  },
}));
