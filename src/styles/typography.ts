import { RFValue } from 'react-native-responsive-fontsize';

const DESIGN_HEIGHT = 760;
const MIN_FONT_SIZE = 12;
// Phones clip Cairo's accents and descenders below this ratio.
const LINE_HEIGHT_RATIO = 1.42;

export const fontFamilies = {
  medium: 'Cairo-Medium',
  semibold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Short screens get text one point smaller. Unclamped, RFValue would double it on a tablet. */
function createTextStyle(designSize: number, weight: FontWeight) {
  const smallestSize = Math.max(MIN_FONT_SIZE, designSize - 1);
  const fontSize = Math.min(designSize, Math.max(smallestSize, RFValue(designSize, DESIGN_HEIGHT)));
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
  };
}

export const textStyles = {
  caption: createTextStyle(12, 'medium'),
  detail: createTextStyle(14, 'medium'),
  label: createTextStyle(14, 'bold'),
  body: createTextStyle(16, 'medium'),
  strong: createTextStyle(16, 'bold'),
  heading: createTextStyle(18, 'bold'),
  title: createTextStyle(20, 'bold'),
  number: createTextStyle(28, 'bold'),
  display: createTextStyle(36, 'bold'),
};

export type TextVariant = keyof typeof textStyles;

export const fontScaleLimits = { default: 1.8, dense: 1.2 } as const;
