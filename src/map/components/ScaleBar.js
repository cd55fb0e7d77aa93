import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getMetresPerPixel } from '../../geo/mercator.js';
import { AppText } from '../../ui/AppText.js';
import { formatNumber, METRES_PER_FOOT, METRES_PER_MILE } from '../../ui/formatUnits.js';
import { colors, spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { selectCamera } from '../mapSlice.js';

const MAX_WIDTH_PX = 76;
const SCALE_UNITS = {
  metric: [
    { name: 'km', lengthM: 1000 },
    { name: 'm', lengthM: 1 },
  ],
  imperial: [
    { name: 'mi', lengthM: METRES_PER_MILE },
    { name: 'ft', lengthM: METRES_PER_FOOT },
  ],
};

/** Returns the longest round distance that fits the bar. */
export function getScale(metresPerPixel, units) {
  const maxLengthM = metresPerPixel * MAX_WIDTH_PX;
  const [largeUnit, smallUnit] = SCALE_UNITS[units];
  const unit = maxLengthM >= largeUnit.lengthM ? largeUnit : smallUnit;
  const maxValue = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * [5, 3, 2, 1].find((factor) => factor * magnitude <= maxValue);
  return {
    label: `${formatNumber(value)} ${unit.name}`,
    widthPx: (value * unit.lengthM) / metresPerPixel,
  };
}

export function ScaleBar() {
  const { center, zoom } = useSelector(selectCamera);
  const { label, widthPx } = getScale(getMetresPerPixel(center.lat, zoom), useUnits());
  return (
    <View accessible aria-label={`Scale: ${label}`} style={styles.scale}>
      <AppText variant="caption" color={colors.darkText} allowFontScaling={false}>
        {label}
      </AppText>
      <View style={[styles.bar, { width: widthPx }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    alignSelf: 'flex-start',
    padding: spacing.xs,
    paddingTop: 0,
    borderRadius: 6,
    backgroundColor: colors.mapLabel,
    pointerEvents: 'none',
  },
  bar: {
    height: 5,
    marginTop: -1,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.darkText,
  },
});
