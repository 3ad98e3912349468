/** The colors of triage tags, the same in both themes. */
export const triageColors = {
  red: '#E02431',
  yellow: '#F5C400',
  green: '#1FA04A',
  gray: '#98A2AF',
  black: '#000000',
} as const;
