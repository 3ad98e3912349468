import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Touchable } from '../../../components/ui';
import { PAPER_COLORS } from '../../../domain/formModel/paper';
import { PEN_COLORS, PEN_WIDTHS } from '../../../domain/sketch/stroke';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import type { Pen, SketchTools } from '../useSketchTools';

const COLOR_OPTIONS = [
  { label: 'Black', color: 'black' },
  { label: 'Red', color: 'red' },
  { label: 'Blue', color: 'blue' },
] as const;

const WIDTH_OPTIONS = [
  { label: 'Thin', width: PEN_WIDTHS.thin },
  { label: 'Medium', width: PEN_WIDTHS.medium },
  { label: 'Thick', width: PEN_WIDTHS.thick },
];

interface Props {
  tools: SketchTools;
  isVertical: boolean;
}

export default function PenPalette({ tools, isVertical }: Props): ReactElement {
  const styles = useStyles();

  function renderOption(label: string, change: Partial<Pen>, sample: ReactNode): ReactElement {
    const { tool, pen } = tools;
    const isSelected = tool === 'pen' && (change.color === pen.color || change.width === pen.width);
    return (
      <Touchable
        key={label}
        aria-label={label}
        isSelected={isSelected}
        onPress={() => tools.selectPen(change)}
        style={[styles.option, isSelected && styles.selected]}
      >
        {sample}
      </Touchable>
    );
  }

  return (
    <Card style={[styles.palette, !isVertical && styles.horizontal]}>
      {COLOR_OPTIONS.map(({ label, color }) =>
        renderOption(
          label,
          { color },
          <View style={[styles.swatch, { backgroundColor: PEN_COLORS[color] }]} />,
        ),
      )}
      {WIDTH_OPTIONS.map(({ label, width }) =>
        renderOption(label, { width }, <View style={[styles.line, { height: width * 2 }]} />),
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  palette: { justifyContent: 'space-between', gap: 0, padding: spacing.xs - 1 },
  horizontal: { flexDirection: 'row' },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  selected: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentTint },
  // The paper-colored ring keeps the black swatch visible in the dark theme.
  swatch: {
    width: 30,
    height: 30,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: PAPER_COLORS.page,
  },
  line: { width: 24, borderRadius: radius.pill, backgroundColor: colors.text },
}));
