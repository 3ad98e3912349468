import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, SectionLabel, Touchable } from '../../../../components/ui';
import type { BoardSection } from '../../../../domain/board/boardSections';
import type { IncidentData } from '../../../../domain/records/incidentData';
import { findDivision } from '../../../../domain/roster/divisions';
import { formatCount } from '../../../../domain/text/counts';
import { sizes, spacing } from '../../../../theme/metrics';

/** Less than a touch target, so that more units are in view. `HIT_SLOP` adds the difference. */
const HEIGHT = 32;
const HIT_SLOP = (sizes.touchTarget - HEIGHT) / 2;

interface Props {
  data: IncidentData;
  section: BoardSection;
  areReleasedShown: boolean;
  onToggleReleased: () => void;
  onEditDivision: (name: string) => void;
}

export default function SectionHeading(props: Props): ReactElement {
  const { data, section, areReleasedShown, onToggleReleased, onEditDivision } = props;
  const { area, name, placements } = section;
  const label = <SectionLabel>{name || 'No division'}</SectionLabel>;

  if (area === 'released') {
    return (
      <Touchable aria-expanded={areReleasedShown} onPress={onToggleReleased} style={styles.row}>
        {label}
        <AppText variant="caption" color="accent" style={styles.detail}>
          {`${areReleasedShown ? 'Hide' : 'Show'} ${formatCount(placements.length, 'unit')}`}
        </AppText>
      </Touchable>
    );
  }
  if (area === 'division' && name !== '') {
    const division = findDivision(data, name);
    const details = [division?.supervisor, division?.channel].filter(Boolean).join(' · ');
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
          {`${placements.length} available`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  compact: { minHeight: HEIGHT, paddingTop: spacing.xs },
  detail: { flex: 1, minWidth: '30%', textAlign: 'right', paddingHorizontal: spacing.xs },
});
