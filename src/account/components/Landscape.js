import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '../../ui/theme.js';
import {
  BOAT_PATH,
  GRADIENTS,
  HORIZON_Y,
  LANDSCAPE_HEIGHT,
  LANDSCAPE_WIDTH,
  REMAINING_TRACK_PATH,
  STARS,
  SUN,
  SUN_REFLECTIONS,
  TERRAIN_SHAPES,
  TRACK_PATH,
  TRACK_POSITION,
  TRACK_START,
} from '../landscapeShapes.js';

const SUNLIGHT_COLOR = GRADIENTS.sun[1];
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round' };

function Gradients({ idPrefix }) {
  return (
    <Defs>
      {Object.entries(GRADIENTS).map(([id, stopColors]) => (
        <LinearGradient key={id} id={idPrefix + id} x1={0} y1={0} x2={0} y2={1}>
          {stopColors.map((color, index) => (
            <Stop key={color} offset={index / (stopColors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      ))}
      <RadialGradient id={`${idPrefix}glow`}>
        <Stop offset={0} stopColor={SUNLIGHT_COLOR} stopOpacity={0.7} />
        <Stop offset={0.4} stopColor={colors.recording} stopOpacity={0.25} />
        <Stop offset={1} stopColor={colors.recording} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
}

function Track() {
  return (
    <>
      <Path
        {...LINE_PROPS}
        d={REMAINING_TRACK_PATH}
        stroke={colors.recording}
        strokeWidth={2.5}
        strokeDasharray="0.1 6"
      />
      <Path {...LINE_PROPS} d={TRACK_PATH} stroke={colors.text} strokeWidth={5.5} />
      <Path {...LINE_PROPS} d={TRACK_PATH} stroke={colors.recording} strokeWidth={3} />
      <Circle {...TRACK_START} r={4.5} fill={colors.success} stroke={colors.text} strokeWidth={2} />
      <Circle {...TRACK_POSITION} r={16} fill={colors.primaryText} opacity={0.3} />
      <Circle
        {...TRACK_POSITION}
        r={7}
        fill={colors.primary}
        stroke={colors.text}
        strokeWidth={2.5}
      />
    </>
  );
}

/**
 * A headland at dusk that fills its parent, with no connection and no image file. `alignment` is
 * the SVG alignment that decides which part stays visible.
 */
export function Landscape({ alignment }) {
  const idPrefix = useId();
  const getFill = (gradientId) => `url(#${idPrefix}${gradientId})`;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
      preserveAspectRatio={`${alignment} slice`}
      style={StyleSheet.absoluteFill}
    >
      <Gradients idPrefix={idPrefix} />
      <Rect width={LANDSCAPE_WIDTH} height={HORIZON_Y + 1} fill={getFill('sky')} />
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} fill={colors.text} />
      ))}
      <Circle {...SUN} r={SUN.r * 5} fill={getFill('glow')} />
      <Circle {...SUN} fill={getFill('sun')} />
      <Rect
        y={HORIZON_Y}
        width={LANDSCAPE_WIDTH}
        height={LANDSCAPE_HEIGHT - HORIZON_Y}
        fill={getFill('sea')}
      />
      {SUN_REFLECTIONS.map((reflection) => (
        <Rect key={reflection.y} {...reflection} height={1.8} rx={1} fill={SUNLIGHT_COLOR} />
      ))}
      <Path d={BOAT_PATH} fill={GRADIENTS.headland[0]} />
      {TERRAIN_SHAPES.map(({ gradientId, path }) => (
        <Path key={gradientId} d={path} fill={getFill(gradientId)} />
      ))}
      <Track />
    </Svg>
  );
}
