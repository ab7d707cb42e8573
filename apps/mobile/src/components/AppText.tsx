import { colors, typography, type TextVariant } from '@slatebook/design-tokens';
import { Text, type TextProps } from 'react-native';

export const MAX_FONT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, string>> = {
  secondary: colors.textSecondary,
  caption: colors.textCaption,
};

export function AppText({ variant = 'body', color, isCentered, style, ...props }: AppTextProps) {
  const textColor = color ?? DEFAULT_COLORS[variant] ?? colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: textColor },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
