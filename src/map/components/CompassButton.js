import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../ui/IconButton.js';
import { colors } from '../../ui/theme.js';
import { resetBearing, selectLiveBearing } from '../mapSlice.js';

export function CompassButton() {
  const dispatch = useDispatch();
  const bearing = useSelector(selectLiveBearing);
  return (
    <IconButton variant="map" label="Point north" onPress={() => dispatch(resetBearing())}>
      <View style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
        <Svg width={24} height={24}>
          <Path d="M12 1l5 11H7z" fill={colors.recording} />
          <Path d="M12 23l5-11H7z" fill={colors.text} />
        </Svg>
      </View>
    </IconButton>
  );
}
