import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../core/deviceSlice.js';
import { Button } from '../../ui/Button.js';
import { ElevationProfile } from '../../ui/ElevationProfile.js';
import { formatDuration } from '../../ui/formatTime.js';
import { formatDistance, formatElevation } from '../../ui/formatUnits.js';
import { IconLabel } from '../../ui/IconLabel.js';
import { layoutStyles, Row } from '../../ui/Row.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { colors, spacing } from '../../ui/theme.js';
import { useUnits } from '../../ui/useUnits.js';
import { setCursorPosition } from '../plannerSlice.js';
import { SlopeSummary } from './SlopeSummary.js';

const DURATION_LABELS = { hike: 'Est. on foot', drive: 'Est. by car', boat: 'Est. by boat' };
const MIN_TALL_FRAME_HEIGHT = 740;
// The profile's label row and the slope summary, which the skeleton stands in for too.
const PROFILE_SURROUND_HEIGHT = 54;

function MissingElevation() {
  const { planner } = useRuntime();
  const isOnline = useSelector(selectIsOnline);
  return (
    <Row>
      <IconLabel
        icon="chart-areaspline-variant"
        label="Elevation is unknown: terrain data is missing here"
        style={layoutStyles.fill}
      />
      {isOnline && (
        <Button
          variant="link"
          isCompact
          label="Retry"
          aria-label="Retry loading elevation"
          onPress={planner.retryFailedLegs}
        />
      )}
    </Row>
  );
}

function TerrainSummary({ summary: { points, gainM, slopeStretches, isPending } }) {
  const dispatch = useDispatch();
  const profileHeight = useSafeAreaFrame().height >= MIN_TALL_FRAME_HEIGHT ? 68 : 36;
  if (isPending) return <Skeleton height={profileHeight + PROFILE_SURROUND_HEIGHT} />;
  const hasSlope = slopeStretches.some(({ bandIndex }) => bandIndex !== null);
  return (
    <View style={styles.terrain}>
      {gainM === null ? (
        <MissingElevation />
      ) : (
        <ElevationProfile
          points={points}
          color={colors.primaryText}
          height={profileHeight}
          hasDistanceAxis={false}
          onCursorChange={(position) => dispatch(setCursorPosition(position))}
        />
      )}
      {hasSlope ? (
        <SlopeSummary stretches={slopeStretches} />
      ) : (
        <IconLabel icon="angle-acute" label="Slope is unknown for this route" />
      )}
    </View>
  );
}

/** `summary` comes from summarizeLegs. */
export function RouteSummary({ summary }) {
  const units = useUnits();
  const { distanceM, gainM, durationS, activity } = summary;
  return (
    <>
      <StatRow>
        <Stat label="Distance" value={formatDistance(distanceM, units)} />
        <Stat label="Total climb" value={formatElevation(gainM, units)} />
        <Stat label={DURATION_LABELS[activity] ?? 'Estimated'} value={formatDuration(durationS)} />
      </StatRow>
      <TerrainSummary summary={summary} />
    </>
  );
}

const styles = StyleSheet.create({ terrain: { gap: spacing.xs } });
