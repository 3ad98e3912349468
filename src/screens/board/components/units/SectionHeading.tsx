import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, SectionLabel, Touchable } from '../../../../components/ui';
import { formatCount } from '../../../../domain/text/counts';
import { sizes, spacing } from '../../../../theme/metrics';
import type { HeadingContent } from '../../unitText';

/** Less than a touch target, so that more units are in view. `HIT_SLOP` adds the difference. */
const HEIGHT = 32;
const HIT_SLOP = (sizes.touchTarget - HEIGHT) / 2;

interface Props extends HeadingContent {
  areReleasedShown: boolean;
  onToggleReleased: () => void;
  onEditDivision: (name: string) => void;
}

function SectionHeading(props: Props): ReactElement {
  const { area, name, unitCount, details } = props;
  const { areReleasedShown, onToggleReleased, onEditDivision } = props;
  const label = <SectionLabel>{name || 'No division'}</SectionLabel>;

  if (area === 'released') {
    return (
      <Touchable aria-expanded={areReleasedShown} onPress={onToggleReleased} style={styles.row}>
        {label}
        <AppText variant="caption" color="accent" style={styles.detail}>
          {`${areReleasedShown ? 'Hide' : 'Show'} ${formatCount(unitCount, 'unit')}`}
        </AppText>
      </Touchable>
    );
  }
  if (area === 'division' && name !== '') {
    return (
      <Touchable
        hitSlop={HIT_SLOP}
        onPress={() => onEditDivision(name)}
        style={[styles.row, styles.compact]}
      >
        {label}
        <AppText
          variant="caption"
          color={details ? 'textSecondary' : 'accent'}
          numberOfLines={1}
          style={styles.detail}
        >
          {details || 'Add supervisor'}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={[styles.row, styles.compact]}>
      {label}
      {area === 'staging' && (
        <AppText variant="caption" color="textSecondary" style={styles.detail}>
          {`${unitCount} available`}
        </AppText>
      )}
    </View>
  );
}

export default memo(SectionHeading);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    paddingHorizontal: spacing.xs,
  },
  compact: { minHeight: HEIGHT, paddingTop: spacing.xs },
  detail: { flex: 1, minWidth: '30%', textAlign: 'right', paddingHorizontal: spacing.xs },
});
