import fc from 'fast-check';
import {
  accountForUnit,
  answerRollCall,
  closeRound,
  startRound,
} from '../../../src/domain/rollCall/roundEdits';
import { addUnit } from '../../../src/domain/roster/unitEdits';
import { getUnits } from '../../../src/domain/roster/units';
import { checkTask, saveNote } from '../../../src/redux/checklists/thunks';
import { saveEdit } from '../../../src/redux/records/editThunks';
import { setFieldValues, setStrokes, typeFieldText } from '../../../src/redux/worksheets/thunks';

export const CREW_COUNT = 4;
export const COUNT_FIELD_ID = 'closeout.displaced';

const role = fc.constantFrom('IC', 'SOFR');
const fieldId = fc.constantFrom(
  'sizeUp.address',
  'eventLog.1.from',
  'eventLog.1.event',
  'eventLog.30.event',
);
const filledText = fc.constantFrom('0', 'Engine 4', 'H₂S "≥" 10\n🔥', 'Long note. '.repeat(900));
const text = fc.oneof(fc.constantFrom('', ' '), filledText);

/** Describes an edit. The few fields make edits collide often. */
export const editDescription = fc.oneof(
  fc.record({ action: fc.constant('type'), fieldId, text }),
  fc.record({ action: fc.constant('fill'), values: fc.dictionary(fieldId, text, { minKeys: 1 }) }),
  fc.record({ action: fc.constant('count'), count: fc.nat(3) }),
  fc.record({ action: fc.constant('draw'), strokeCount: fc.constantFrom(0, 1, 40) }),
  fc.record({ action: fc.constant('check'), role }),
  fc.record({ action: fc.constant('note'), role, text: filledText }),
  fc.record({ action: fc.constant('callPar'), count: fc.constantFrom(2, 3, CREW_COUNT) }),
  fc.record({ action: fc.constant('accountFor') }),
);

/** The first round adds the incident's only unit. One edit writes the unit, round and answer. */
function callRound(edit, periodId, count) {
  const unitId =
    getUnits(edit.data)[0]?.id ?? addUnit(edit, periodId, { unit: 'E4', crewCount: CREW_COUNT });
  const roundId = startRound(edit, periodId, { calledAt: edit.now });
  answerRollCall(edit, roundId, unitId, count);
  closeRound(edit, roundId, edit.now);
}

/** `editNumber` differs for each edit. */
export function createEditThunk(periodId, description, editNumber) {
  const runKey = { periodId, role: description.role };
  switch (description.action) {
    case 'type':
      return typeFieldText(periodId, 'CW-F', description.fieldId, description.text);
    case 'fill':
      return setFieldValues(periodId, 'CW-F', description.values);
    case 'count':
      return setFieldValues(periodId, 'CW-F', { [COUNT_FIELD_ID]: String(description.count) });
    case 'draw': {
      const createStroke = (_, index) => ({
        id: `stroke-${index}`,
        color: 'black',
        width: 2,
        points: [[0.5, 0.5]],
      });
      return setStrokes(
        periodId,
        'CW-F',
        'sketch.drawing',
        Array.from({ length: description.strokeCount }, createStroke),
      );
    }
    case 'check':
      return checkTask(runKey, 'getBriefing');
    case 'note':
      return saveNote(runKey, {
        entryId: `entry-${editNumber}`,
        taskId: null,
        text: description.text,
      });
    case 'callPar':
      return saveEdit(periodId, edit => callRound(edit, periodId, description.count));
    case 'accountFor':
      return saveEdit(periodId, edit =>
        getUnits(edit.data).forEach(({ id }) => accountForUnit(edit, periodId, id)),
      );
  }
}
