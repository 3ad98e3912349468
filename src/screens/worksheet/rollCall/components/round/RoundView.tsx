import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, ConfirmDialog, Sheet } from '../../../../../components/ui';
import { getPeriod, type IncidentData } from '../../../../../domain/records/incidentData';
import { getMemberGroups, type MemberGroup } from '../../../../../domain/rollCall/memberGroups';
import {
  getMissingHeadline,
  getMissingUnits,
  getMissingUnitsOfRound,
  getMissingUnitsText,
} from '../../../../../domain/rollCall/missingMembers';
import { answerRollCall, cancelRound, closeRound } from '../../../../../domain/rollCall/roundEdits';
import type { Round } from '../../../../../domain/rollCall/rounds';
import { formatLocation } from '../../../../../domain/roster/assignments';
import { getUnit } from '../../../../../domain/roster/units';
import { useColumnCount } from '../../../../../hooks/useLayout';
import { useAppDispatch } from '../../../../../redux/hooks';
import { saveEdit } from '../../../../../redux/records/editThunks';
import { commonStyles, getGridCellStyle, gridStyles } from '../../../../../theme/commonStyles';
import { spacing } from '../../../../../theme/metrics';
import MissingUnitsCard from '../MissingUnitsCard';
import RollCallScrollView from '../RollCallScrollView';
import RoundHeading from '../RoundHeading';
import AddUnitButtons from '../units/AddUnitButtons';
import UnitList from '../units/UnitList';
import MemberItem from './MemberItem';
import RoundBar from './RoundBar';

const MIN_COLUMN_WIDTH = 340;
const MAX_COLUMN_COUNT = 3;

interface RoundProps {
  periodId: string;
  data: IncidentData;
  round: Round;
}

/** Rows keep their order whatever their status, and nothing above them changes its height. */
export default function RoundView(
  props: RoundProps & { onEndCorrection: () => void },
): ReactElement {
  const { onEndCorrection, ...roundProps } = props;
  const { periodId, data, round } = roundProps;
  const dispatch = useAppDispatch();
  const missingUnits = getMissingUnits(data);

  function finishRound(): void {
    dispatch(saveEdit(periodId, edit => closeRound(edit, round.id, edit.now)));
    onEndCorrection();
  }

  return (
    <>
      <RollCallScrollView isFullWidth>
        <View style={styles.headingRow}>
          <View style={commonStyles.fill}>
            <RoundHeading round={round} />
          </View>
          {!round.isFinished && <CancelButton {...roundProps} />}
        </View>
        {getMemberGroups(data, round).map(group => (
          <MemberGrid key={group.key} {...roundProps} group={group} />
        ))}
        <MissingUnitsCard
          incidentId={getPeriod(data, periodId).incidentId}
          periodId={periodId}
          units={missingUnits}
        />
        <RosterButtons {...roundProps} />
      </RollCallScrollView>
      <RoundBar round={round} missingUnits={missingUnits} onFinish={finishRound} />
    </>
  );
}

function CancelButton({ periodId, data, round }: RoundProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const units = getMissingUnitsOfRound(data, round);
  const warning = `It has ${getMissingHeadline(units)}: ${getMissingUnitsText(units)}. Canceling withdraws that answer.`;

  return (
    <>
      <Button label="Cancel" variant="secondary" isCompact onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Cancel this PAR?"
          message={
            units.length > 0 ? warning : 'Its answers will not count, and it will not print.'
          }
          cancelLabel="Keep calling"
          confirmLabel="Cancel PAR"
          onConfirm={() => dispatch(saveEdit(periodId, edit => cancelRound(edit, round.id)))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function MemberGrid({
  periodId,
  data,
  round,
  group,
}: RoundProps & { group: MemberGroup }): ReactElement {
  const dispatch = useAppDispatch();
  const cellStyle = getGridCellStyle(useColumnCount(MIN_COLUMN_WIDTH, MAX_COLUMN_COUNT));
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
    <View style={styles.group}>
      {title !== '' && (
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
      )}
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
                  : formatLocation({ ...member, division: isDivision ? '' : member.division })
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

function RosterButtons({ periodId, data, round }: RoundProps): ReactElement {
  const [isListShown, setIsListShown] = useState(false);
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        Tap a unit that reports a full crew, or use − and + for another count. To change an answer,
        tap the unit again.
      </AppText>
      {!round.isFinished && <AddUnitButtons periodId={periodId} data={data} />}
      <Button
        label="Edit or release a unit"
        variant="plain"
        isCompact
        onPress={() => setIsListShown(true)}
      />
      {isListShown && (
        <Sheet title="Units" onClose={() => setIsListShown(false)}>
          <UnitList periodId={periodId} data={data} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  group: { gap: spacing.sm },
  grid: { marginHorizontal: -spacing.xs, marginBottom: -spacing.sm },
  cell: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
