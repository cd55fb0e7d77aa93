import { memo } from 'react';
import { useSelector } from 'react-redux';
import { createElevationProfile } from '../../geo/elevationProfile.js';
import { AreaChart } from '../../ui/AreaChart.js';
import { getElevationRange } from '../../ui/ElevationProfile.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors } from '../../ui/theme.js';
import { selectPointCount } from '../recordingSlice.js';

const HEIGHT = 44;
const SAMPLE_COUNT = 60;
const MAX_INPUT_COUNT = 240;
const FLAT_VALUES = [0, 0];

// The chart is the panel's costliest part, so it is redrawn less often as the track grows.
const selectProfileRevision = (state) => Math.floor(2 * Math.sqrt(selectPointCount(state)));

/** Takes a bounded number of points, so the cost does not grow with the track. */
function samplePoints(points) {
  const count = Math.min(points.length, MAX_INPUT_COUNT);
  const stride = (points.length - 1) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, index) => points[Math.round(index * stride)]);
}

export const LiveProfile = memo(function LiveProfile() {
  const { recorder } = useRuntime();
  // The recorder extends its array in place; the revision triggers the render.
  useSelector(selectProfileRevision);
  const samples = createElevationProfile(samplePoints(recorder.getPoints()), SAMPLE_COUNT);
  const hasProfile = samples.length > 0;
  const values = hasProfile ? samples.map(({ ele }) => ele) : FLAT_VALUES;
  return (
    <AreaChart
      label="Elevation so far"
      values={values}
      {...getElevationRange(values)}
      height={HEIGHT}
      color={hasProfile ? colors.recording : colors.inactive}
    />
  );
});
