import { memo, useState, type ReactElement } from 'react';
import ChoiceGrid from '../../../../../components/ChoiceGrid';
import { ActionMenu, AppText, Button, Sheet, type MenuAction } from '../../../../../components/ui';
import UnitSheet from '../../../../../components/units/UnitSheet';
import { useAppDispatch } from '../../../../../redux/hooks';
import { saveAnswer, saveFullCrew } from '../../../../../redux/rollCall/thunks';
import MemberRow, { type MemberSummary } from './MemberRow';

const CREW_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Every prop is a primitive, so a tap renders only the row that it changed. */
interface Props extends MemberSummary {
  periodId: string;
  roundId: string;
  unitId: string;
}

export default memo(function MemberItem(props: Props): ReactElement {
  const { periodId, roundId, unitId, ...member } = props;
  const { name, status, expectedCount } = member;
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<'answer' | 'crewSize' | 'edit' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const editUnit = (): void => setSheet('edit');
  const clearAnswer = (): void => saveCount(null);

  function saveCount(countedCount: number | null): void {
    dispatch(saveAnswer({ periodId, roundId, unitId }, countedCount));
    closeSheet();
  }

  function saveCrewCount(crewCount: number): void {
    dispatch(saveFullCrew({ periodId, roundId, unitId }, crewCount));
    closeSheet();
  }

  // A tap on an answered row opens a menu, so a stray tap cannot change the answer.
  function handlePress(): void {
    if (expectedCount === null) {
      setSheet('crewSize');
    } else if (status === 'unanswered') {
      saveCount(expectedCount);
    } else {
      setSheet('answer');
    }
  }

  const fullCrewAction: MenuAction = {
    label: `All ${expectedCount} accounted for`,
    icon: 'check',
    onPress: () => saveCount(expectedCount),
  };
  const actions: MenuAction[] = [
    ...(status === 'accounted' ? [] : [fullCrewAction]),
    { label: 'Mark as not answered', icon: 'undo', onPress: clearAnswer },
    { label: 'Edit unit', icon: 'pencil', onPress: editUnit },
  ];

  return (
    <>
      <MemberRow member={member} onPress={handlePress} onCountChange={saveCount} />
      {sheet === 'answer' && <ActionMenu title={name} actions={actions} onClose={closeSheet} />}
      {sheet === 'crewSize' && (
        <Sheet title={name} onClose={closeSheet}>
          <AppText color="textSecondary">
            {status === 'unanswered'
              ? 'No crew size is listed. If the whole crew is accounted for, tap how many they are.'
              : 'No crew size is listed. Tap how many the whole crew should be.'}
          </AppText>
          <ChoiceGrid choices={CREW_COUNTS} columnCount={4} onChoose={saveCrewCount} />
          <Button label="Enter crew size" variant="secondary" isCompact onPress={editUnit} />
          {status !== 'unanswered' && (
            <Button
              label="Mark as not answered"
              variant="secondary"
              isCompact
              onPress={clearAnswer}
            />
          )}
        </Sheet>
      )}
      {sheet === 'edit' && <UnitSheet periodId={periodId} unitId={unitId} onClose={closeSheet} />}
    </>
  );
});
