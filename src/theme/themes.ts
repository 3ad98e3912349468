import { darkColors, lightColors, type Colors } from './colors';

const BORDER_ALPHA_HEX = '33';

export type ColorName = keyof Colors;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** Values for the `boxShadow` style. */
type Shadows = Record<'card' | 'raised' | 'dock' | 'accent', string>;

type ToneColors = Record<'tint' | 'border', string>;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  shadows: Shadows;
}

export function getToneColorName(tone: Tone): ColorName {
  return tone === 'neutral' ? 'textSecondary' : tone;
}

function createToneColors(text: string, tint: string): ToneColors {
  return { tint, border: `${text}${BORDER_ALPHA_HEX}` };
}

function createTones(colors: Colors): Theme['tones'] {
  return {
    neutral: createToneColors(colors.textSecondary, colors.neutralTint),
    accent: createToneColors(colors.accent, colors.accentTint),
    success: createToneColors(colors.success, colors.successTint),
    warning: createToneColors(colors.warning, colors.warningTint),
    danger: createToneColors(colors.danger, colors.dangerTint),
  };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: createTones(lightColors),
  shadows: {
    card: '0 1px 2px #1018280F, 0 4px 12px #1018280F',
    raised: '0 2px 6px #1018281A, 0 12px 32px #10182833',
    dock: '0 -4px 20px #1018281A',
    accent: '0 6px 16px #0066B23D',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: createTones(darkColors),
  shadows: {
    card: '0 1px 2px #00000040',
    raised: '0 0 0 1px #FFFFFF14, 0 12px 32px #00000099',
    dock: '0 -1px 0 #FFFFFF14, 0 -4px 20px #00000066',
    accent: '0 6px 16px #00000059',
  },
};
