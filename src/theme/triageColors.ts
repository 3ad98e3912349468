/** The colors of triage tags, the same in both themes. Each text has 4.5:1 contrast on its fill. */
export const triageColors = {
  red: { fill: '#D31A29', text: '#FFFFFF' },
  yellow: { fill: '#F5C400', text: '#181B1F' },
  green: { fill: '#187A33', text: '#FFFFFF' },
  gray: { fill: '#98A2AF', text: '#181B1F' },
  black: { fill: '#000000', text: '#FFFFFF' },
} as const;

export type TriageColorName = keyof typeof triageColors;
