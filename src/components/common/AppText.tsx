import { Text, type TextProps } from 'react-native';

import { type ColorName, colors } from '../../styles/colors';
import {
  fontFamilies,
  fontScaleLimits,
  type FontWeight,
  textStyles,
  type TextVariant,
} from '../../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
  /** For text in a fixed-size box, which can grow only a little with the system's text size. */
  isDense?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isDense,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={isDense ? fontScaleLimits.dense : fontScaleLimits.default}
      style={[
        textStyles[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
