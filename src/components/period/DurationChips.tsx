import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PeriodRange } from '../../domain/incident';
import { getWallClockMinutes, MINUTES_PER_HOUR } from '../../domain/periods';
import { spacing } from '../../theme/metrics';
import Chip from '../ui/Chip';

const DURATION_HOURS = [4, 8, 12, 24];

interface Props {
  range: PeriodRange;
  onSelect: (wallClockMinutes: number) => void;
}

export default function DurationChips({ range, onSelect }: Props): ReactElement {
  const currentMinutes = getWallClockMinutes(range);
  return (
    <View role="group" aria-label="Length" style={styles.chips}>
      {DURATION_HOURS.map(hours => (
        <Chip
          key={hours}
          label={`${hours} h`}
          isOnCard
          isSelected={currentMinutes === hours * MINUTES_PER_HOUR}
          onPress={() => onSelect(hours * MINUTES_PER_HOUR)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
