import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from './theme.js';

export function Logo({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.card} />
      <Circle cx={46} cy={20} r={6} fill={colors.recording} />
      <Path d="M9 41L23 18l7 11 4-4 12 16z" fill={colors.text} />
      <Path
        d="M9 49q5.75-5 11.5 0t11.5 0 11.5 0 11.5 0"
        fill="none"
        stroke={colors.primaryText}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
