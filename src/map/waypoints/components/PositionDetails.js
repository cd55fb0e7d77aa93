import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { showNotice } from '../../../core/noticeSlice.js';
import { getDistanceM } from '../../../geo/distance.js';
import { getSlopeBandIndex } from '../../../terrain/slopeBands.js';
import { AppText } from '../../../ui/AppText.js';
import {
  formatCoordinates,
  formatDistance,
  formatElevation,
  UNKNOWN_VALUE,
} from '../../../ui/formatUnits.js';
import { Icon } from '../../../ui/Icon.js';
import { layoutStyles } from '../../../ui/Row.js';
import { useRuntime } from '../../../ui/runtimeContext.js';
import { Skeleton } from '../../../ui/Skeleton.js';
import { Stat, StatRow } from '../../../ui/Stat.js';
import { colors, radii, sizes, spacing } from '../../../ui/theme.js';
import { Touchable } from '../../../ui/Touchable.js';
import { useAction } from '../../../ui/useAction.js';
import { useUnits } from '../../../ui/useUnits.js';
import { selectPosition } from '../../location/locationSlice.js';

const STAT_HEIGHT = 48;

function DistanceStat({ position }) {
  const units = useUnits();
  const distance = useSelector((state) => {
    const userPosition = selectPosition(state);
    return formatDistance(userPosition && getDistanceM(userPosition, position), units);
  });
  return <Stat label="From you" value={distance} />;
}

function SlopeStat({ slopeDegrees }) {
  if (slopeDegrees === null) return <Stat label="Slope" value={UNKNOWN_VALUE} />;
  // Rounding down keeps the figure inside the band whose colour it has.
  const color = colors.slopeBands[getSlopeBandIndex(slopeDegrees)];
  return <Stat label="Slope" value={`${Math.floor(slopeDegrees)}°`} color={color} />;
}

function CoordinatesButton({ position }) {
  const { clipboard } = useRuntime().platform;
  const dispatch = useDispatch();
  const coordinates = formatCoordinates(position);
  const [copyCoordinates] = useAction(async () => {
    await clipboard.copyText(coordinates);
    dispatch(showNotice('Coordinates copied'));
  }, 'The coordinates could not be copied.');
  return (
    <Touchable
      aria-label={`Copy coordinates ${coordinates}`}
      style={styles.coordinates}
      onPress={copyCoordinates}
    >
      <Icon name="crosshairs" size={20} color={colors.mutedText} />
      <AppText style={layoutStyles.fill}>{coordinates}</AppText>
      <Icon name="content-copy" size={18} color={colors.primaryText} />
    </Touchable>
  );
}

/** Elevation, slope, distance and coordinates. `terrain` is the result of useTerrainAt. */
export function PositionDetails({ position, terrain: { elevationM, slopeDegrees, isLoading } }) {
  const units = useUnits();
  const knownElevationM = position.ele ?? elevationM;
  return (
    <>
      {isLoading ? (
        <Skeleton height={STAT_HEIGHT} />
      ) : (
        <StatRow>
          <Stat label="Elevation" value={formatElevation(knownElevationM, units)} />
          <SlopeStat slopeDegrees={slopeDegrees} />
          <DistanceStat position={position} />
        </StatRow>
      )}
      {!isLoading && elevationM === null && (
        <AppText variant="secondary">
          Terrain data here needs a connection or an offline area.
        </AppText>
      )}
      <CoordinatesButton position={position} />
    </>
  );
}

const styles = StyleSheet.create({
  coordinates: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
});
