import { stampParAfterChange } from '../../domain/board/strategy';
import { writeRecord } from '../../domain/records/edit';
import { answerRollCall, startRound } from '../../domain/rollCall/roundEdits';
import { findOpenRound, getMemberKey, getRound } from '../../domain/rollCall/rounds';
import { updateUnit } from '../../domain/roster/unitEdits';
import { saveEdit } from '../records/editThunks';
import type { AppThunk } from '../store';

interface MemberKey {
  periodId: string;
  roundId: string;
  unitId: string;
}

/** Does nothing while a round is open, so that a double tap starts one round. */
export function callPar(periodId: string, trigger: string): AppThunk {
  return saveEdit(periodId, edit => {
    if (!findOpenRound(edit.data)) {
      startRound(edit, periodId, { calledAt: edit.now, trigger });
      stampParAfterChange(edit, periodId);
    }
  });
}

/** A `countedCount` of null marks the unit as not answered. */
export function saveAnswer(
  { periodId, roundId, unitId }: MemberKey,
  countedCount: number | null,
): AppThunk {
  return saveEdit(periodId, edit => answerRollCall(edit, roundId, unitId, countedCount));
}

/** Sets a crew size that was unknown. A unit that has not answered is confirmed at that size. */
export function saveFullCrew(
  { periodId, roundId, unitId }: MemberKey,
  crewCount: number,
): AppThunk {
  return saveEdit(periodId, edit => {
    const { record, members } = getRound(edit.data, roundId);
    const member = members.find(item => item.unitId === unitId);
    writeRecord(edit, record, { [getMemberKey(unitId, 'expectedCount')]: crewCount });
    updateUnit(edit, periodId, unitId, { crewCount });
    // An answer that is not a number, such as "unk", stays unconfirmed.
    if (member && (member.status === 'unanswered' || member.countedCount !== null)) {
      answerRollCall(edit, roundId, unitId, member.countedCount ?? crewCount);
    }
  });
}
