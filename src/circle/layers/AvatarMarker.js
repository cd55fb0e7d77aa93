import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, fonts, radii, shadows, spacing } from '../../ui/theme.js';

const LABEL_HEIGHT = 22;

/** Centres `children`, an avatar, on `position`, with `label` below it. */
export function AvatarMarker({ position, label, onPress, children }) {
  const { MapMarker } = useRuntime().platform;
  return (
    <MapMarker position={position} onPress={onPress}>
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={`${label} on the map`}
        style={styles.marker}
      >
        <View style={styles.ring}>{children}</View>
        <View style={styles.label}>
          <AppText
            variant="caption"
            color={colors.text}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.labelText}
          >
            {label}
          </AppText>
        </View>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  // The top padding mirrors the label, which keeps the avatar at the centre.
  marker: { alignItems: 'center', gap: 2, paddingTop: LABEL_HEIGHT + 2 },
  ring: {
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  label: {
    height: LABEL_HEIGHT,
    maxWidth: 112,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.bar,
  },
  labelText: { fontFamily: fonts.semiBold },
});
