import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SLOPE_BANDS } from '../../terrain/slopeBands.js';
import { AppText } from '../../ui/AppText.js';
import { formatDistance } from '../../ui/formatUnits.js';
import { Icon } from '../../ui/Icon.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.js';
import { useUnits } from '../../ui/useUnits.js';
import { listStripRuns, sumLengthsM } from '../slopeStrip.js';

// Most slab avalanches start on slopes of 30° or more.
const STEEP_BAND_INDEX = 1;
const STEEP_DEGREES = SLOPE_BANDS[STEEP_BAND_INDEX].minDegrees;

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

function BandTotals({ stretches }) {
  const units = useUnits();
  return (
    <>
      <Row>
        {SLOPE_BANDS.map(({ label }, index) => {
          const lengthM = sumLengthsM(stretches.filter(({ bandIndex }) => bandIndex === index));
          return (
            <View key={label} style={[styles.band, { borderLeftColor: colors.slopeBands[index] }]}>
              <AppText variant="label">{formatDistance(lengthM, units)}</AppText>
              <AppText variant="caption">{label}</AppText>
            </View>
          );
        })}
      </Row>
      <AppText variant="caption">For planning only. Slopes above you are not counted.</AppText>
    </>
  );
}

/** A strip of the slope bands along the route, aligned with the profile. A press lists the bands. */
export function SlopeSummary({ stretches }) {
  const units = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasUnknown = stretches.some(({ bandIndex }) => bandIndex === null);
  const steepLengthM = sumLengthsM(
    stretches.filter(({ bandIndex }) => bandIndex >= STEEP_BAND_INDEX),
  );
  return (
    <Touchable
      aria-expanded={isExpanded}
      style={styles.summary}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <View style={styles.strip}>
        {listStripRuns(stretches).map(({ bandIndex, columnCount }, index) => (
          <View
            key={index}
            style={{ flexGrow: columnCount, backgroundColor: getStretchColor(bandIndex) }}
          />
        ))}
      </View>
      <Row>
        <IconLabel
          icon="angle-acute"
          iconColor={steepLengthM > 0 ? colors.slopeBands[STEEP_BAND_INDEX] : colors.mutedText}
          label={describeSlopes(steepLengthM, hasUnknown, units)}
          style={layoutStyles.fill}
        />
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color={colors.mutedText}
        />
      </Row>
      {isExpanded && <BandTotals stretches={stretches} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding completes a 44-point target inside the gaps around it.
  summary: { gap: spacing.sm, paddingVertical: 6, marginVertical: -6 },
  strip: { height: 6, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.round },
  band: { flex: 1, paddingLeft: spacing.sm, borderLeftWidth: 4 },
});
