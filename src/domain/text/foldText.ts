const NON_ASCII_PATTERN = /[^\n -~]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Lowercase characters that Unicode decomposition leaves as they are. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  '‘': "'",
  '’': "'",
  ʻ: "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ς: 'σ',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Removes the differences that search ignores: case, accents, and the style of quotes and dashes.
 * The result can differ from `text` in length.
 */
export function foldText(text: string): string {
  // Most entered text is ASCII, which needs no Unicode normalization.
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(ACCENT_PATTERN, '')
    .toLowerCase()
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character] ?? character);
}

/** Also removes apostrophes, so that `obrien` matches `O'Brien`. */
export function foldSearchText(text: string): string {
  return foldText(text).replaceAll("'", '');
}
