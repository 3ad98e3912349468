import type { TemplateLookup } from '../records/completeEdit';
import type { Timestamp } from '../time/timestamp';

/** `local` is this device, and `remote` is the file. */
export const SIDES = ['local', 'remote'] as const;

export type Side = (typeof SIDES)[number];

export type Sides<Value> = Record<Side, Value>;

export type Answer = Side | 'both' | 'sameUnit' | 'separateUnits' | 'restore' | 'omit';

/** Keyed by question id. */
export type Answers = Readonly<Record<string, Answer>>;

export interface AnswerOption {
  answer: Answer;
  label: string;
  description?: string;
  /** For the option of a side: when that side made its change. */
  recordedAt?: Timestamp;
}

export interface Question {
  /** The same in every merge of the same two states. */
  id: string;
  topic: 'deletedPeriod' | 'value' | 'sameUnit' | 'placement';
  title: string;
  options: AnswerOption[];
  /** The answer that the merge uses. */
  answer: Answer;
}

export interface MergeContext {
  /** Dates the revisions that the merge adds. No rule compares it. */
  now: Timestamp;
  getTemplate: TemplateLookup;
  /** Lists `question` in the result. Returns the user's answer, or else `question.answer`. */
  askQuestion: (question: Question) => Answer;
}

export function getOtherSide(side: Side): Side {
  return side === 'local' ? 'remote' : 'local';
}

export function mapSides<Value, Result>(
  sides: Sides<Value>,
  mapValue: (value: Value) => Result,
): Sides<Result> {
  return { local: mapValue(sides.local), remote: mapValue(sides.remote) };
}
