/**
 * The part of the Unicode Bidirectional Algorithm (UAX #9) that text without explicit embeddings
 * needs. A PDF draws glyphs from left to right, so it needs each line in visual order.
 */
const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';

/** The blocks from Hebrew to NKo without the Arabic digits, and their presentation forms. */
const RTL_LETTER = '[\\u0590-\\u065F\\u066D-\\u06EF\\u06FA-\\u07FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC]';
const DIGITS = '[0-9\\u0660-\\u066C\\u06F0-\\u06F9]+';

/** A time, date or phone number is one token, so its parts stay in the order typed. */
const NUMBER = `[#$+]?${DIGITS}(?:[-.,:/]${DIGITS})*[%°]?`;

const RTL_LETTER_PATTERN = new RegExp(RTL_LETTER);
const NUMBER_PATTERN = new RegExp(NUMBER);
const LETTER_PATTERN = /\p{L}/u;
const TOKEN_PATTERN = new RegExp(`${RTL_LETTER}+|${NUMBER}|[^\\u200E\\u200F]`, 'gu');

const CLOSING_BRACKETS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };
const MIRRORED_PAIRS = ['()', '[]', '{}', '<>', '«»', '≤≥'];

type Direction = 'ltr' | 'rtl';

interface Token {
  /** A right-to-left word, a number or any other single character. */
  text: string;
  /** Null for a space, punctuation or symbol until it is resolved. */
  direction: Direction | null;
}

export function hasRtlLetter(text: string): boolean {
  return RTL_LETTER_PATTERN.test(text);
}

/** Lines are drawn separately, so a line needs this mark to keep the direction of its paragraph. */
export function getDirectionMark(paragraph: string): string {
  const firstLetter = LETTER_PATTERN.exec(paragraph)?.[0] ?? '';
  return hasRtlLetter(firstLetter) ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
}

/**
 * Returns the tokens of `line` from left to right. A right-to-left word is one token whose letters
 * stay in logical order, because the font shapes and reverses them.
 */
export function getVisualTokens(line: string): string[] {
  const baseDirection = line.startsWith(RIGHT_TO_LEFT_MARK) ? 'rtl' : 'ltr';
  const tokens = readTokens(line, baseDirection);
  resolveBrackets(tokens, baseDirection);

  const runs: { direction: Direction; texts: string[] }[] = [];
  tokens.forEach((token, index) => {
    const direction = token.direction ?? resolveNeutral(tokens, index, baseDirection);
    const lastRun = runs.at(-1);
    if (lastRun?.direction === direction) {
      lastRun.texts.push(token.text);
    } else {
      runs.push({ direction, texts: [token.text] });
    }
  });
  return (baseDirection === 'rtl' ? runs.reverse() : runs).flatMap(({ direction, texts }) =>
    direction === 'rtl' ? texts.reverse().map(mirrorCharacter) : texts,
  );
}

/** A number is positioned like the letter that precedes it. */
function readTokens(line: string, baseDirection: Direction): Token[] {
  let letterDirection = baseDirection;
  return (line.match(TOKEN_PATTERN) ?? []).map(text => {
    if (hasRtlLetter(text)) {
      letterDirection = 'rtl';
    } else if (LETTER_PATTERN.test(text)) {
      letterDirection = 'ltr';
    } else if (!NUMBER_PATTERN.test(text)) {
      return { text, direction: null };
    }
    return { text, direction: letterDirection };
  });
}

/** Both brackets of a pair get one direction, so that they still face each other. */
function resolveBrackets(tokens: Token[], baseDirection: Direction): void {
  tokens.forEach((opening, openingIndex) => {
    const closingText = CLOSING_BRACKETS[opening.text];
    const closing =
      closingText && tokens.slice(openingIndex).find(({ text }) => text === closingText);
    if (closing) {
      const innerTokens = tokens.slice(openingIndex, tokens.indexOf(closing));
      opening.direction = innerTokens.some(({ direction }) => direction === baseDirection)
        ? baseDirection
        : resolveNeutral(tokens, openingIndex, baseDirection);
      closing.direction = opening.direction;
    }
  });
}

/** A neutral token takes the direction that both of its sides have, or else `baseDirection`. */
function resolveNeutral(tokens: Token[], index: number, baseDirection: Direction): Direction {
  const findDirection = (side: Token[]): Direction =>
    side.find(({ direction }) => direction)?.direction ?? baseDirection;
  const previousDirection = findDirection(tokens.slice(0, index).reverse());
  return previousDirection === findDirection(tokens.slice(index))
    ? previousDirection
    : baseDirection;
}

function mirrorCharacter(text: string): string {
  return MIRRORED_PAIRS.find(pair => pair.includes(text))?.replace(text, '') ?? text;
}
