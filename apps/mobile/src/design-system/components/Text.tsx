import { Children, type ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useColors } from '../theme';
import type { TextColor } from '../tokens/colors';
import { fonts, typography, type TextVariant } from '../tokens/typography';

/** Text grows with the system font scale up to 200%, and large text up to this size. */
const MAX_SCALED_FONT_SIZE = 44;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

/** DM Sans has no peso sign, so that one character is set in the amount font. */
function applyPesoFont(child: ReactNode, variant: TextVariant): ReactNode {
  if (typeof child !== 'string' || !child.includes('₱')) return child;
  const fontFamily = typography[variant].fontFamily.endsWith('Bold')
    ? fonts.amountBold
    : fonts.amount;
  if (fontFamily === typography[variant].fontFamily) return child;
  return child.split(/(₱)/).map((part, index) =>
    part === '₱' ? (
      <NativeText key={index} style={{ fontFamily }}>
        ₱
      </NativeText>
    ) : (
      part
    ),
  );
}

/** Android limits the font size to `maxScale`, but scales the line height without that limit. */
function limitLineHeight({ lineHeight }: TextStyle, maxScale: number): TextStyle | undefined {
  const fontScale = PixelRatio.getFontScale();
  if (Platform.OS !== 'android' || fontScale <= maxScale || !lineHeight) return undefined;
  return { lineHeight: (lineHeight * maxScale) / fontScale };
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier = Math.min(2, MAX_SCALED_FONT_SIZE / typography[variant].fontSize),
  children,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const textStyle = StyleSheet.flatten([
    typography[variant],
    { color: colors.text[color], textAlign: align },
    style,
  ]);
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[textStyle, allowFontScaling && limitLineHeight(textStyle, maxFontSizeMultiplier)]}
      {...props}
    >
      {Children.map(children, child => applyPesoFont(child, variant))}
    </NativeText>
  );
}
