import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { colors, sizes, spacing } from './theme.js';
import { Touchable } from './Touchable.js';

/** A slim pressable bar above the tab bar, ending in a chevron. */
export function AccessoryBar({ isWarning, children, ...props }) {
  return (
    <Touchable style={[styles.bar, isWarning && styles.warning]} {...props}>
      {children}
      <Icon name="chevron-right" size={20} color={isWarning ? colors.darkText : colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.card,
  },
  warning: { backgroundColor: colors.warning },
});
