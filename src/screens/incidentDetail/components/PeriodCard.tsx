import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import PeriodRangeText from '../../../components/period/PeriodRangeText';
import { AccentGradient, AppText, Button, ProgressBar, Touchable } from '../../../components/ui';
import type { OperationalPeriod } from '../../../domain/incident/incident';
import { formatPeriodRange, getPeriodProgress } from '../../../domain/incident/periods';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLayout } from '../../../hooks/useLayout';
import { selectCommanderName } from '../../../redux/timeline/selectors';
import { radius, spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';

interface Props {
  period: OperationalPeriod;
  nowMs: number;
  onSwitch: () => void;
  onNext: () => void;
}

export default function PeriodCard({ period, nowMs, onSwitch, onNext }: Props): ReactElement {
  const styles = useStyles();
  const { fraction, elapsedText, remainingText } = getPeriodProgress(period, nowMs);
  const { isNarrow } = useLayout();
  const commanderName = useFocusedSelector(state => selectCommanderName(state, period.incidentId));
  const title = `OP ${period.index}`;
  return (
    <View style={[styles.card, isNarrow && styles.narrowCard]}>
      <AccentGradient />
      <View style={styles.row}>
        <Touchable
          aria-label={`${title}, ${formatPeriodRange(period)}, switch period`}
          onPress={onSwitch}
          style={styles.switcher}
        >
          <View style={styles.title}>
            <AppText variant="display" color="onFill">
              {title}
            </AppText>
            <Icon name="chevronDown" color="onFill" strokeWidth={2.4} />
          </View>
          <PeriodRangeText range={period} color="onFill" />
        </Touchable>
        <Button
          label="Next OP"
          variant="inverse"
          isCompact
          onPress={onNext}
          style={!isNarrow && styles.next}
        />
      </View>
      {(commanderName ?? period.completedBy) !== null && (
        <View style={[styles.row, styles.names]}>
          {commanderName !== null && (
            <AppText
              variant="subheading"
              color="onFill"
              style={styles.name}
            >{`Command: ${commanderName}`}</AppText>
          )}
          {period.completedBy !== null && (
            <AppText
              variant="caption"
              color="onFill"
              style={styles.name}
            >{`Completed by ${period.completedBy}`}</AppText>
          )}
        </View>
      )}
      <ProgressBar label="Time elapsed in this period" fraction={fraction} isOnFill />
      <View style={styles.row}>
        <AppText variant="caption" color="onFill">
          {elapsedText}
        </AppText>
        <AppText variant="caption" color="onFill">
          {remainingText}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.accent,
  },
  narrowCard: { paddingHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  names: { columnGap: spacing.lg },
  name: { flexShrink: 1 },
  switcher: { flexGrow: 1, flexBasis: '55%' },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  next: { paddingHorizontal: spacing.lg },
}));
