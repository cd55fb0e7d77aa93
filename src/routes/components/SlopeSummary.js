import { StyleSheet, View } from 'react-native';
import { SLOPE_BANDS } from '../../terrain/slopeBands.js';
import { formatDistance } from '../../ui/formatUnits.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';

// Most slab avalanches start on slopes of 30° or more.
const STEEP_BAND_INDEX = 1;
const STEEP_DEGREES = SLOPE_BANDS[STEEP_BAND_INDEX].minDegrees;

const sumLengthsM = (stretches) => stretches.reduce((sumM, { lengthM }) => sumM + lengthM, 0);

function getStretchColor(bandIndex) {
  return bandIndex === null ? colors.transparent : (colors.slopeBands[bandIndex] ?? colors.raised);
}

function describeSlopes(steepLengthM, hasUnknown, units) {
  if (steepLengthM === 0) {
    return hasUnknown
      ? 'Slope is unknown for part of this route'
      : `Crosses no mapped slopes of ${STEEP_DEGREES}° or more`;
  }
  const text = `${formatDistance(steepLengthM, units)} crosses slopes of ${STEEP_DEGREES}° or more`;
  return hasUnknown ? `${text}; part is unknown` : text;
}

/** A strip of the slope bands along the route, aligned with the profile, and their total. */
export function SlopeSummary({ stretches }) {
  const units = useUnits();
  const hasUnknown = stretches.some(({ bandIndex }) => bandIndex === null);
  const steepLengthM = sumLengthsM(
    stretches.filter(({ bandIndex }) => bandIndex >= STEEP_BAND_INDEX),
  );
  const bandTexts = SLOPE_BANDS.map(({ label }, index) => {
    const lengthM = sumLengthsM(stretches.filter(({ bandIndex }) => bandIndex === index));
    return `${label}: ${formatDistance(lengthM, units)}`;
  });
  return (
    <View style={styles.summary}>
      <View
        accessible
        role="img"
        aria-label={`Slopes crossed, for planning only. ${bandTexts.join(', ')}`}
        style={styles.strip}
      >
        {stretches.map(({ bandIndex, lengthM }, index) => (
          <View
            key={index}
            style={{ flexGrow: lengthM, backgroundColor: getStretchColor(bandIndex) }}
          />
        ))}
      </View>
      <IconLabel
        icon="angle-acute"
        iconColor={steepLengthM > 0 ? colors.slopeBands[STEEP_BAND_INDEX] : colors.mutedText}
        label={describeSlopes(steepLengthM, hasUnknown, units)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  strip: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.round },
});
