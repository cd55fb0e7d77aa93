import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText.js';
import { colors, fonts, radii, shadows, spacing } from '../../ui/theme.js';

/** A limit in mph has the form of a US sign; any other has the red ring used elsewhere. */
export function RoadSign({ limit: { value, unit } }) {
  const isRectangular = unit === 'mph';
  const textProps = { color: colors.darkText, allowFontScaling: false };
  return (
    <View
      accessible
      role="img"
      aria-label={`Speed limit ${value} ${unit}`}
      style={[styles.plate, !isRectangular && styles.roundPlate]}
    >
      <View style={[styles.face, isRectangular ? styles.rectangle : styles.ring]}>
        {isRectangular && (
          <AppText variant="caption" style={styles.heading} {...textProps}>
            {'SPEED\nLIMIT'}
          </AppText>
        )}
        <AppText variant="stat" style={styles.value} {...textProps}>
          {value}
        </AppText>
        <AppText variant="caption" style={styles.unit} {...textProps}>
          {unit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    padding: 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  roundPlate: { borderRadius: radii.round },
  face: { alignItems: 'center', justifyContent: 'center' },
  rectangle: {
    minWidth: 56,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.darkText,
  },
  ring: {
    width: 76,
    height: 76,
    borderWidth: 7,
    borderRadius: radii.round,
    borderColor: colors.danger,
  },
  heading: { fontFamily: fonts.bold, lineHeight: 13, textAlign: 'center' },
  value: { lineHeight: 28 },
  unit: { lineHeight: 14, marginTop: -spacing.xs },
});
