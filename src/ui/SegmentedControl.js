import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.js';
import { colors, radii, sizes, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

/** `options` is a list of `{ value, label, disabled? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                color={isSelected ? colors.text : colors.mutedText}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.card },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button - spacing.xs,
  },
  selected: { backgroundColor: colors.raised },
});
