import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { getSegmentCoordinates } from '../geo/line.js';
import { projectPosition } from '../geo/mercator.js';
import { decodePoints } from '../geo/pointCodec.js';
import { colors, radii } from './theme.js';

const PADDING = 10;

function fitToSquare(points, size) {
  const projectedPoints = getSegmentCoordinates(points)
    .flat()
    .map(([lon, lat]) => projectPosition({ lat, lon }));
  const xValues = projectedPoints.map(({ x }) => x);
  const yValues = projectedPoints.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = (size - 2 * PADDING) / Math.max(right - left, bottom - top, Number.EPSILON);
  return projectedPoints.map(({ x, y }) => [
    size / 2 + (x - (left + right) / 2) * scale,
    size / 2 + (y - (top + bottom) / 2) * scale,
  ]);
}

/** Draws the `preview` text that createLinePreview returns. */
export const LineThumbnail = memo(function LineThumbnail({ preview, color, size = 64 }) {
  const pixels = fitToSquare(decodePoints(preview), size);
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg width={size} height={size}>
        <Polyline
          points={pixels.join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Circle cx={pixels[0][0]} cy={pixels[0][1]} r={3} fill={colors.text} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.button, backgroundColor: colors.background },
});
