import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { colors, radii, spacing } from '../../ui/theme.js';

/** A short label over the bottom right corner of a photo. */
export function PhotoBadge({ label }) {
  return (
    <View style={styles.badge}>
      <AppText variant="caption" color={colors.text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
