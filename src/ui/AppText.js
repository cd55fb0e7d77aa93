import { Text } from 'react-native';
import { colors, typography } from './theme.js';

const MUTED_VARIANTS = ['secondary', 'caption'];

/** `variant` is a key of `typography`. Secondary and caption text is muted by default. */
export function AppText({ variant = 'body', color, style, ...props }) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.mutedText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[typography[variant], { color: color ?? defaultColor }, style]}
      {...props}
    />
  );
}
