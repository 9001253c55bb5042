import type {TextStyle} from 'react-native';

/** PostScript names. Each weight is its own family, so styles omit fontWeight. */
const fontFamilies = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

export const typography = {
  amount: createTextStyle('extraBold', 44, 52, -1.2),
  display: createTextStyle('extraBold', 40, 46, -1.2),
  title: createTextStyle('extraBold', 32, 38, -0.9),
  heading: createTextStyle('extraBold', 24, 30, -0.5),
  subheading: createTextStyle('bold', 20, 26, -0.2),
  button: createTextStyle('bold', 17, 22),
  lead: createTextStyle('medium', 17, 24),
  rowTitle: createTextStyle('bold', 16, 21),
  input: createTextStyle('medium', 16, 21),
  body: createTextStyle('medium', 15, 21),
  bodyStrong: createTextStyle('bold', 15, 21),
  control: createTextStyle('bold', 14, 19),
  notice: createTextStyle('semiBold', 14, 19),
  caption: createTextStyle('medium', 13, 18),
  captionStrong: createTextStyle('bold', 13, 18),
  badge: createTextStyle('extraBold', 11, 15, 0.2),
  tab: createTextStyle('semiBold', 11, 14),
  label: {
    ...createTextStyle('extraBold', 11, 15, 1.1),
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Larger variants scale less, so that no body text outgrows its heading. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.4,
  display: 1.4,
  title: 1.4,
  heading: 1.4,
  subheading: 1.6,
  button: 1.8,
  lead: 1.8,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? 2;
}
