import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PeriodRange } from '../../domain/incident';
import { formatPeriodRangeParts } from '../../domain/periods';
import type { ColorName } from '../../theme/themes';
import AppText from '../ui/AppText';

interface Props {
  range: PeriodRange;
  color?: ColorName;
}

/** Wraps at the dash, never inside a date or between a date and its time. */
export default function PeriodRangeText({ range, color }: Props): ReactElement {
  return (
    <View style={styles.parts}>
      {formatPeriodRangeParts(range).map(part => (
        <AppText key={part} color={color} style={styles.part}>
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
