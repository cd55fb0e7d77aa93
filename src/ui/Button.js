import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { colors, radii, sizes, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: colors.text },
  recording: { backgroundColor: colors.recording, color: colors.darkText },
  secondary: { backgroundColor: colors.card, borderColor: colors.border, color: colors.text },
  danger: { backgroundColor: colors.card, borderColor: colors.border, color: colors.dangerText },
  link: { backgroundColor: colors.transparent, color: colors.primaryText },
};

/** `isCompact` gives the 44-point pill of headers. `isLoading` shows a spinner and ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  onPress,
  style,
  ...props
}) {
  const { backgroundColor, borderColor = backgroundColor, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor, borderColor }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator size="small" color={color} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText variant={isCompact ? 'label' : 'rowTitle'} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.round,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
