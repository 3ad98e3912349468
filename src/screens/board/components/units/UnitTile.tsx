import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import { AppText, Touchable } from '../../../../components/ui';
import { UNKNOWN_TEXT } from '../../../../domain/formulas/quantity';
import { MS_PER_MINUTE } from '../../../../domain/time/duration';
import type { Timestamp } from '../../../../domain/time/timestamp';
import { useHasPassed, useNow } from '../../../../hooks/useNow';
import { radius, spacing } from '../../../../theme/metrics';
import type { ColorName } from '../../../../theme/themes';
import { createThemedStyles } from '../../../../theme/useTheme';
import { formatMinutesSince, type TileContent } from '../../unitText';

interface Props extends TileContent {
  onPress: (unitId: string) => void;
}

function UnitTile(props: Props): ReactElement {
  const { unitId, name, crewCount, caption, since, workEndMs, isMissing, onPress } = props;
  const styles = useStyles();
  const isPastWorkPeriod = useHasPassed(workEndMs);
  const warningTone = isPastWorkPeriod ? 'warning' : undefined;
  const tone = isMissing ? 'danger' : warningTone;
  return (
    <Touchable onPress={() => onPress(unitId)} style={[styles.tile, tone && styles[tone]]}>
      <View style={styles.line}>
        <AppText variant="heading" color={tone} numberOfLines={2} style={styles.text}>
          {name}
        </AppText>
        <View role="img" aria-label="crew">
          <Icon name="users" size={15} color={tone} />
        </View>
        <AppText variant="subheading" color={tone}>
          {crewCount ?? UNKNOWN_TEXT}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText
          variant="caption"
          color={tone ?? 'textSecondary'}
          numberOfLines={1}
          style={styles.text}
        >
          {caption}
        </AppText>
        {isPastWorkPeriod && (
          <View role="img" aria-label="past its work period">
            <Icon name="alert" size={14} color={tone} />
          </View>
        )}
        {since && <MinutesText since={since} color={tone} />}
      </View>
    </Touchable>
  );
}

export default memo(UnitTile);

/** A component of its own, so that a tick renders only this text. */
function MinutesText({ since, color }: { since: Timestamp; color?: ColorName }): ReactElement {
  return (
    <AppText variant="caption" color={color}>
      {formatMinutesSince(since, useNow(MS_PER_MINUTE))}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  danger: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  text: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
