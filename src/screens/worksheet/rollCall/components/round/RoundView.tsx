import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ConfirmDialog,
  LazyScrollView,
  Sheet,
} from '../../../../../components/ui';
import { getPeriod, type IncidentData } from '../../../../../domain/records/incidentData';
import { getMemberGroups } from '../../../../../domain/rollCall/memberGroups';
import {
  getMissingHeadline,
  getMissingUnits,
  getMissingUnitsOfRound,
  getMissingUnitsText,
} from '../../../../../domain/rollCall/missingMembers';
import { cancelRound, closeRound } from '../../../../../domain/rollCall/roundEdits';
import type { Round } from '../../../../../domain/rollCall/rounds';
import { splitIntoChunks } from '../../../../../domain/utils/arrays';
import { useAppDispatch } from '../../../../../redux/hooks';
import { saveEdit } from '../../../../../redux/records/editThunks';
import { commonStyles } from '../../../../../theme/commonStyles';
import { spacing } from '../../../../../theme/metrics';
import MissingUnitsCard from '../MissingUnitsCard';
import RoundHeading from '../RoundHeading';
import AddUnitButtons from '../units/AddUnitButtons';
import UnitList from '../units/UnitList';
import MemberGrid, { MEMBERS_PER_GRID } from './MemberGrid';
import RoundBar from './RoundBar';

/** A round of this size mounts at once. A larger one mounts as it is scrolled. */
const MAX_EAGER_MEMBER_COUNT = 18;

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
  const isLargeRound = round.members.length > MAX_EAGER_MEMBER_COUNT;

  function finishRound(): void {
    dispatch(saveEdit(periodId, edit => closeRound(edit, round.id, edit.now)));
    onEndCorrection();
  }

  return (
    <>
      <LazyScrollView
        batchSize={2}
        initialCount={isLargeRound ? 3 : Infinity}
        contentStyle={[commonStyles.screenRow, styles.content]}
      >
        <View style={styles.headingRow}>
          <View style={commonStyles.fill}>
            <RoundHeading round={round} />
          </View>
          {!round.isFinished && <CancelButton {...roundProps} />}
        </View>
        {getMemberGroups(data, round).flatMap(group =>
          splitIntoChunks(group.members, MEMBERS_PER_GRID).map((members, index) => (
            <MemberGrid
              key={`${group.key}/${index}`}
              {...roundProps}
              group={group}
              members={members}
            />
          )),
        )}
        <MissingUnitsCard
          incidentId={getPeriod(data, periodId).incidentId}
          periodId={periodId}
          units={missingUnits}
        />
        <RosterButtons {...roundProps} />
      </LazyScrollView>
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
  content: { gap: spacing.md },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
