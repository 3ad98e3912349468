import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PeriodRange } from '../../domain/incident/incident';
import { formatPeriodRangeParts } from '../../domain/incident/periods';
import type { ColorName } from '../../theme/themes';
import { AppText } from '../ui';

/** The largest text size at which a date, a time and the dash fit one line on a small phone. */
const MAX_FONT_SCALE = 1.8;

interface Props {
  /** Starts the first line: "OP 1 ·". */
  prefix?: string;
  range: PeriodRange;
  color?: ColorName;
}

/** Wraps at the dash, never inside a date or between a date and its time. */
export default function PeriodRangeText({ prefix, range, color }: Props): ReactElement {
  const parts = [prefix, ...formatPeriodRangeParts(range)].filter(Boolean);
  return (
    <View style={styles.parts}>
      {parts.map(part => (
        <AppText
          key={part}
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.part}
        >
          {part}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  part: { letterSpacing: -0.2 },
});
