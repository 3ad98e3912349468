import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { commonStyles } from '../theme/commonStyles';
import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Icon from './icons/Icon';
import { AppText, CheckboxMark, Divider, Touchable } from './ui';

interface Props {
  title: string;
  subtitle: string;
  /** Follows the subtitle, with a lock icon. */
  warning?: string;
  /** Draws a divider above the row. */
  hasDivider?: boolean;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export default function CheckboxRow(props: Props): ReactElement {
  const { title, subtitle, warning, hasDivider, isChecked, isDisabled, onPress } = props;
  const { colors } = useTheme();
  return (
    <>
      {hasDivider && <Divider />}
      <Touchable
        role="checkbox"
        aria-label={[title, subtitle, warning].filter(Boolean).join(', ')}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.row, isDisabled && styles.disabled]}
      >
        <CheckboxMark isChecked={isChecked} />
        <View style={commonStyles.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
            {warning !== undefined && (
              <Text style={{ color: colors.warning }}>{` · ${warning}`}</Text>
            )}
          </AppText>
        </View>
        {warning !== undefined && <Icon name="lock" size={18} color="warning" />}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainButton,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.5 },
});
