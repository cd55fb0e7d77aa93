import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { colors, radii, shadows, sizes } from './theme.js';
import { Touchable } from './Touchable.js';

/** `variant` is 'map' (round, floating), 'square' (beside a Button) or 'plain'. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = colors.text,
  isLoading,
  children,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      {isLoading && <ActivityIndicator size="small" color={color} />}
      {icon && !isLoading && <Icon name={icon} size={24} color={color} />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  map: {
    width: sizes.mapButton,
    height: sizes.mapButton,
    borderRadius: radii.round,
    backgroundColor: colors.bar,
    ...shadows.floating,
  },
  square: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
