import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SLOPE_BANDS } from '../../terrain/slopeBands.js';
import { AppText } from '../../ui/AppText.js';
import { floatingCardStyle } from '../../ui/floatingCardStyle.js';
import { Row } from '../../ui/Row.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { selectHasSlopeStatus, selectSlopeEntries } from './slopeSlice.js';

const BAND_DESCRIPTION =
  'Yellow is 27 to 29 degrees, orange 30 to 34, red 35 to 45, and purple over 45';

function SlopeBands({ bandStyle }) {
  return (
    <Row accessible role="img" aria-label={BAND_DESCRIPTION} gap={3}>
      {SLOPE_BANDS.map(({ label }, index) => (
        <View key={label} style={[styles.band, bandStyle]}>
          <View style={[styles.swatch, { backgroundColor: colors.slopeBands[index] }]} />
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

/** The legend in the Layers sheet. */
export function SlopeLegend() {
  return (
    <View style={styles.legend}>
      <SlopeBands bandStyle={styles.equalBand} />
      <AppText variant="caption">
        Small cliffs and gullies are missed. Check the terrain and the avalanche forecast.
      </AppText>
    </View>
  );
}

/** The legend over the map, shown while slope is drawn. */
export function SlopeMapLegend() {
  const isDrawn = useSelector((state) => selectSlopeEntries(state).length > 0);
  const isLoading = useSelector((state) => selectHasSlopeStatus(state, 'loading'));
  if (!isDrawn) return null;
  return (
    <View style={styles.mapLegend}>
      <AppText variant="caption" color={colors.text} maxFontSizeMultiplier={1.15}>
        {isLoading ? 'Slope · loading grey areas…' : 'Slope · for planning only'}
      </AppText>
      <SlopeBands bandStyle={styles.compactBand} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  band: { gap: 3 },
  equalBand: { flex: 1 },
  compactBand: { minWidth: 48 },
  swatch: { height: 6, borderRadius: radii.round },
  mapLegend: {
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    pointerEvents: 'none',
    ...floatingCardStyle,
  },
});
