import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import { AppText, Touchable } from '../../../components/ui';
import { getMaydays, getMaydayTitle, isMaydayOpen } from '../../../domain/records/maydays';
import { readText } from '../../../domain/records/record';
import { radius, spacing } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import type { MaydayProps } from '../useMaydayTimes';

interface Props extends MaydayProps {
  onShowMayday: (maydayId: string) => void;
}

/** One tab for the shown Mayday and each other open one. Renders nothing without another. */
export default function MaydaySwitcher({ data, mayday, onShowMayday }: Props): ReactElement | null {
  const { colors, tones } = useTheme();
  const maydays = getMaydays(data).filter(item => item === mayday || isMaydayOpen(data, item));
  if (maydays.length < 2) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label="Maydays" style={styles.list}>
        {maydays.map(item => {
          const isSelected = item === mayday;
          const isOpen = isMaydayOpen(data, item);
          const color = isOpen ? 'danger' : 'textSecondary';
          const { tint, border } = tones[isOpen ? 'danger' : 'neutral'];
          const textProps = {
            color,
            numberOfLines: 1,
            maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
          } as const;
          return (
            <Touchable
              key={item.id}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onShowMayday(item.id)}
              style={[
                styles.tab,
                isSelected
                  ? { backgroundColor: tint, borderColor: colors[color] }
                  : { backgroundColor: colors.surface, borderColor: border },
              ]}
            >
              {isOpen && <Icon name="alert" size={18} color={color} />}
              <View style={styles.texts}>
                <AppText {...textProps} variant="subheading">
                  {getMaydayTitle(item)}
                </AppText>
                <AppText {...textProps} variant="caption">
                  {readText(item, 'unit') || 'No unit'}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.button,
  },
  texts: { maxWidth: 120 },
});
