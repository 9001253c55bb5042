import {opacities} from './metrics';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

interface ToneColors {
  solid: string;
  /** `solid` at 12% over `surface`. Opaque, so contrast is the same anywhere. */
  fill: string;
  border: string;
}

/** Appends an alpha channel to `color`, which has the form #RRGGBB. */
export function withAlpha(color: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return color + alphaByte.toString(16).padStart(2, '0');
}

function createTone(solid: string, fill: string): ToneColors {
  return {solid, fill, border: withAlpha(solid, 0.26)};
}

const sharedColors = {
  onAccentFill: '#FFFFFF',
  attention: '#F5B301',
  onAttention: '#1F1600',
  backdrop: withAlpha('#000000', opacities.backdrop),
  shadow: withAlpha('#000000', 0.25),
  white: '#FFFFFF',
  black: '#000000',
};

export const darkColors = {
  ...sharedColors,
  background: '#0B0E14',
  barBackground: '#13161E',
  surface: '#1A1D23',
  surfaceRaised: '#21252E',
  border: withAlpha('#FFFFFF', 0.1),
  text: '#F0F2F5',
  textSecondary: '#9CA3AF',
  accentFill: '#3B6AD9',
  accent: '#8FB0FF',
  success: '#5FD07A',
  warning: '#F5B942',
  danger: '#FF8A73',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...sharedColors,
  background: '#EDEEF2',
  barBackground: '#F8F9FB',
  surface: '#FFFFFF',
  surfaceRaised: '#F0F1F5',
  border: withAlpha('#000000', 0.1),
  text: '#111827',
  textSecondary: '#5B6472',
  accentFill: '#2F5FCC',
  accent: '#2F5FCC',
  success: '#256B2A',
  warning: '#8A5A00',
  danger: '#A84020',
};

export type Tones = Record<Tone, ToneColors>;

export const darkTones: Tones = {
  neutral: createTone(darkColors.textSecondary, darkColors.surface),
  accent: createTone(darkColors.accent, '#282F3D'),
  success: createTone(darkColors.success, '#22322D'),
  warning: createTone(darkColors.warning, '#343027'),
  danger: createTone(darkColors.danger, '#352A2D'),
};

export const lightTones: Tones = {
  neutral: createTone(lightColors.textSecondary, lightColors.surface),
  accent: createTone(lightColors.accent, '#E6ECF9'),
  success: createTone(lightColors.success, '#E5EDE5'),
  warning: createTone(lightColors.warning, '#F1EBE0'),
  danger: createTone(lightColors.danger, '#F5E8E4'),
};

/** Full-screen check-in results; the same in both themes. */
export const scanResultColors = {
  success: {background: '#15803D', foreground: sharedColors.white},
  warning: {background: '#F5B301', foreground: sharedColors.onAttention},
  danger: {background: '#C62828', foreground: sharedColors.white},
};

export const logoGradient = {start: '#5B8BFF', end: '#2A4FB8'};
