import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import { AppText, Touchable } from '../../../../components/ui';
import { UNKNOWN_TEXT } from '../../../../domain/formulas/quantity';
import { getGridCellStyle } from '../../../../theme/commonStyles';
import { radius, spacing } from '../../../../theme/metrics';
import { createThemedStyles } from '../../../../theme/useTheme';
import type { TileContent } from '../../unitText';

interface Props extends TileContent {
  /** How many tiles share the parent's width. */
  columnCount: number;
  onPress: (unitId: string) => void;
}

function UnitTile(props: Props): ReactElement {
  const { unitId, name, crewCount, caption, minutesText, isPastWorkPeriod, isMissing, onPress } =
    props;
  const styles = useStyles();
  const { width } = getGridCellStyle(props.columnCount);
  const warningTone = isPastWorkPeriod ? 'warning' : undefined;
  const tone = isMissing ? 'danger' : warningTone;
  return (
    <View style={[styles.cell, { width }]}>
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
          {minutesText !== null && (
            <AppText variant="caption" color={tone}>
              {minutesText}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
}

export default memo(UnitTile);

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { paddingHorizontal: spacing.xs },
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
