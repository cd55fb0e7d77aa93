import Svg, { Circle, Path } from 'react-native-svg';
import { useRuntime } from '../../../ui/runtimeContext.js';
import { colors } from '../../../ui/theme.js';

const PIN_PATH = 'M17 42C11 33 2 26 2 17a15 15 0 0 1 30 0c0 9-9 16-15 25z';

/** The pin of the waypoint or place whose sheet is open. */
export function PinMarker({ position, color }) {
  const { MapMarker } = useRuntime().platform;
  return (
    <MapMarker position={position} anchor="bottom">
      <Svg width={34} height={44}>
        <Path
          d={PIN_PATH}
          fill={color}
          stroke={colors.text}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={17} cy={17} r={5} fill={colors.darkText} />
      </Svg>
    </MapMarker>
  );
}
