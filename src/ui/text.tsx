import { type ReactNode, type Ref, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorName, TEXT_VARIANTS, type TextVariant } from './theme';
import { ManuscriptScaleContext, useTheme } from './theme-context';

export interface TypographyProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Multiplies the font size and line height. The `manuscript` variant defaults to the setting. */
  scale?: number;
}

interface TextProps extends NativeTextProps, TypographyProps {
  ref?: Ref<NativeText>;
  align?: TextStyle['textAlign'];
}

export function useTypography({
  variant = 'body',
  color = 'textPrimary',
  scale,
}: TypographyProps): TextStyle {
  const { colors } = useTheme();
  const manuscriptScale = use(ManuscriptScaleContext);
  const multiplier = scale ?? (variant === 'manuscript' ? manuscriptScale : 1);
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return {
    fontFamily,
    fontSize: Math.round(fontSize * multiplier),
    lineHeight: Math.round(lineHeight * multiplier),
    color: colors[color],
  };
}

export function Text({ variant, color, scale, align, style, ...props }: TextProps): ReactNode {
  const typography = useTypography({ variant, color, scale });
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[typography, { textAlign: align }, style]}
      {...props}
    />
  );
}

/** A run inside a `Text`. It inherits the typography of its parent. */
export const TextSpan = NativeText;
