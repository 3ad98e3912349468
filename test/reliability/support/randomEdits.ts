import fc from 'fast-check';
import { buildTimestamp } from '../../storage/support/builders';

const templateCode = fc.constantFrom('CW-F', 'PAR');
const role = fc.constantFrom('IC', 'SOFR');
const text = fc.constantFrom('', ' ', '0', 'Engine 4', 'H₂S "≥" 10\n🔥', 'Long note. '.repeat(900));
const values = fc.dictionary(
  fc.constantFrom('address', 'unit', 'notes'),
  fc.oneof(text, fc.boolean()),
  { minKeys: 1 },
);

/** Describes an edit. The few forms, fields and tasks make edits collide often. */
export const editDescription = fc.oneof(
  fc.record({ action: fc.constant('type'), templateCode, values }),
  fc.record({ action: fc.constant('draw'), templateCode, strokeCount: fc.constantFrom(0, 1, 300) }),
  fc.record({
    action: fc.constantFrom('checked', 'unchecked'),
    role,
    taskId: fc.constantFrom('sizeUp', 'briefing'),
  }),
  fc.record({ action: fc.constant('note'), role, text }),
);

/** `sequence` must increase with each edit. */
export function buildEdit({ action, ...options }, sequence) {
  if (action === 'type') {
    return { kind: 'fieldValues', ...options };
  }
  if (action === 'draw') {
    const stroke = {
      id: `stroke-${sequence}`,
      color: 'black',
      width: 2,
      points: [[0.5, 1 / sequence]],
    };
    const strokes = Array(options.strokeCount).fill(stroke);
    return { kind: 'strokes', templateCode: options.templateCode, fieldId: 'sketch', strokes };
  }
  const at = buildTimestamp('09:00');
  const taskId = options.taskId ?? null;
  const checked = action === 'checked';
  return {
    kind: 'logEntry',
    role: options.role,
    logEntry: { id: `log-${sequence}`, sequence, taskId, action, at, text: options.text ?? '' },
    check: taskId ? { taskId, checked, checkedAt: checked ? at : null, note: null } : undefined,
  };
}
