import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import AppText from './AppText';
import Touchable from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Not interactive: the whole row is one button. */
  trailing?: ReactNode;
  onPress: () => void;
  titleColor?: ColorName;
  isDisabled?: boolean;
  isSelected?: boolean;
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export default function ListRow(props: Props): ReactElement {
  const { title, subtitle, leading, trailing, onPress, titleColor } = props;
  const { isDisabled, isSelected, accessibleName, style } = props;
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled, style]}
    >
      {leading}
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainButton,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.6 },
});
