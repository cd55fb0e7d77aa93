import { createContext, useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, typography } from './theme.js';

const MUTED_VARIANTS = ['secondary', 'caption'];

const IsNestedContext = createContext(false);

/** `variant` is a key of `typography`. Secondary and caption text is muted by default. */
export function AppText({ variant = 'body', color, style, ...props }) {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.mutedText : colors.text;
  // Android applies the line height of nested text to the whole line, which clips larger text.
  // iOS does not scale a line height, so it can shrink fitted text to 4 points trying to fit it.
  const omitsLineHeight = useContext(IsNestedContext) || props.adjustsFontSizeToFit;
  return (
    <IsNestedContext value>
      <Text
        maxFontSizeMultiplier={1.6}
        style={[
          typography[variant],
          { color: color ?? defaultColor },
          style,
          omitsLineHeight && styles.noLineHeight,
        ]}
        {...props}
      />
    </IsNestedContext>
  );
}

const styles = StyleSheet.create({
  noLineHeight: { lineHeight: undefined, includeFontPadding: false },
});
