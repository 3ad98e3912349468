import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import type { ColorName } from '../theme/themes';
import { useTheme } from '../theme/useTheme';
import { AppText, memoizeControl, TileGrid, Touchable } from './ui';

const CHOICE_COLORS = {
  secondary: { text: 'text', fill: 'neutralTint' },
  tinted: { text: 'accent', fill: 'accentTint' },
  selected: { text: 'onFill', fill: 'accentFill' },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

interface ButtonProps {
  label: string;
  /** A tinted choice completes its sheet. */
  variant?: 'secondary' | 'tinted';
  isLarge?: boolean;
  /** Makes the button a toggle. */
  isSelected?: boolean;
  /** Distinguishes buttons that share a `label`. */
  accessibleName?: string;
  onPress: () => void;
}

/** One cell of a TileGrid. */
export const ChoiceButton = memoizeControl(function ChoiceCell(props: ButtonProps): ReactElement {
  const { label, variant = 'secondary', isLarge, isSelected, accessibleName, onPress } = props;
  const { colors } = useTheme();
  const { text, fill } = CHOICE_COLORS[isSelected ? 'selected' : variant];
  return (
    <Touchable
      aria-label={accessibleName}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.button, isLarge && styles.large, { backgroundColor: colors[fill] }]}
    >
      <AppText
        variant={isLarge ? 'heading' : 'subheading'}
        color={text}
        numberOfLines={isLarge ? undefined : 2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

interface Props<Choice> {
  choices: readonly Choice[];
  /** At the standard text size. */
  columnCount: number;
  selectedChoice?: Choice | null;
  getLabel?: (choice: Choice) => string;
  onChoose: (choice: Choice) => void;
}

/** Large buttons, each of which completes its sheet in one tap. */
export default function ChoiceGrid<Choice extends string | number>(
  props: Props<Choice>,
): ReactElement {
  const { choices, columnCount, selectedChoice, getLabel = String, onChoose } = props;
  return (
    <TileGrid columnCount={columnCount}>
      {choices.map(choice => (
        <ChoiceButton
          key={choice}
          label={getLabel(choice)}
          variant="tinted"
          isLarge
          isSelected={selectedChoice === undefined ? undefined : choice === selectedChoice}
          onPress={() => onChoose(choice)}
        />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.field,
  },
  large: { minHeight: 64, padding: spacing.sm, borderRadius: radius.button },
  label: { textAlign: 'center' },
});
