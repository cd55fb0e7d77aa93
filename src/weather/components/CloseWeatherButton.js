import { useDispatch } from 'react-redux';
import { closeSheet } from '../../map/mapSlice.js';
import { IconButton } from '../../ui/IconButton.js';

export function CloseWeatherButton() {
  const dispatch = useDispatch();
  return (
    <IconButton
      variant="map"
      icon="close"
      label="Close weather"
      onPress={() => dispatch(closeSheet('weather'))}
    />
  );
}
