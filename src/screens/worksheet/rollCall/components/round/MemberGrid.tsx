import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../../../../../components/ui';
import type { IncidentData } from '../../../../../domain/records/incidentData';
import type { MemberGroup } from '../../../../../domain/rollCall/memberGroups';
import { answerRollCall } from '../../../../../domain/rollCall/roundEdits';
import type { Round, RoundMember } from '../../../../../domain/rollCall/rounds';
import { formatLocation } from '../../../../../domain/roster/assignments';
import { getUnit } from '../../../../../domain/roster/units';
import { useColumnCount } from '../../../../../hooks/useLayout';
import { useAppDispatch } from '../../../../../redux/hooks';
import { saveEdit } from '../../../../../redux/records/editThunks';
import { commonStyles, getGridCellStyle, gridStyles } from '../../../../../theme/commonStyles';
import { spacing } from '../../../../../theme/metrics';
import MemberItem from './MemberItem';

const MIN_COLUMN_WIDTH = 340;
const MAX_COLUMN_COUNT = 3;

/** A larger group continues in further grids. This count fills lines of 1, 2 or 3 columns. */
export const MEMBERS_PER_GRID = 6;

interface GroupProps {
  periodId: string;
  data: IncidentData;
  round: Round;
  group: MemberGroup;
}

function GroupHeading({ periodId, round, group }: GroupProps): ReactElement {
  const dispatch = useAppDispatch();
  const { title, supervisor, isDivision, members, confirmableMembers } = group;

  function confirmDivision(): void {
    dispatch(
      saveEdit(periodId, edit =>
        confirmableMembers.forEach(({ unitId, expectedCount }) =>
          answerRollCall(edit, round.id, unitId, expectedCount),
        ),
      ),
    );
  }

  return (
    <View style={styles.headingRow}>
      <View style={commonStyles.fill}>
        <AppText role="heading" variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        {supervisor !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {supervisor}
          </AppText>
        )}
      </View>
      {isDivision && members.length > 1 && (
        <Button
          label="Confirm all"
          accessibleName={`Confirm all, ${title}`}
          icon="check"
          variant="tinted"
          isCompact
          isDisabled={confirmableMembers.length === 0}
          onPress={confirmDivision}
        />
      )}
    </View>
  );
}

interface GridProps extends GroupProps {
  /** Consecutive members of `group`. The grid with its first member has the heading. */
  members: RoundMember[];
}

export default function MemberGrid({ members, ...groupProps }: GridProps): ReactElement {
  const { periodId, data, round, group } = groupProps;
  const cellStyle = getGridCellStyle(useColumnCount(MIN_COLUMN_WIDTH, MAX_COLUMN_COUNT));
  const isFirst = members[0] === group.members[0];

  return (
    <View style={[styles.group, !isFirst && styles.continuation]}>
      {isFirst && group.title !== '' && <GroupHeading {...groupProps} />}
      <View style={[gridStyles.rows, styles.grid]}>
        {members.map(member => (
          <View key={member.unitId} style={[cellStyle, styles.cell]}>
            <MemberItem
              periodId={periodId}
              roundId={round.id}
              unitId={member.unitId}
              name={member.name}
              detail={
                getUnit(data, member.unitId).isReleased && !round.isFinished
                  ? 'Released'
                  : formatLocation({ ...member, division: group.isDivision ? '' : member.division })
              }
              wasShort={member.wasShort}
              status={member.status}
              expectedCount={member.expectedCount}
              countedCount={member.countedCount}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  group: { gap: spacing.sm },
  // Reduces the gap between groups to the gap between rows.
  continuation: { marginTop: spacing.sm - spacing.md },
  grid: { marginHorizontal: -spacing.xs, marginBottom: -spacing.sm },
  cell: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
