import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { colors, radii, shadows, sizes, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

/** A pill inside a 44-point touch target. `isFloating` is the form drawn over the map. */
export function Chip({
  label,
  icon,
  iconColor,
  isSelected,
  isFloating,
  isIconOnly,
  selectedColor = colors.text,
  ...props
}) {
  const color = isSelected && selectedColor === colors.text ? colors.darkText : colors.text;
  return (
    <Touchable aria-label={label} aria-selected={isSelected} style={styles.target} {...props}>
      <View
        style={[
          styles.pill,
          isFloating && styles.floating,
          isSelected && { backgroundColor: selectedColor },
        ]}
      >
        {icon && <Icon name={icon} size={18} color={iconColor ?? color} />}
        {!isIconOnly && (
          <AppText variant="label" color={color} numberOfLines={1}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floating: { backgroundColor: colors.bar, borderColor: colors.bar, ...shadows.floating },
});
