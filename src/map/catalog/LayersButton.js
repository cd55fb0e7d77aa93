import { useDispatch } from 'react-redux';
import { IconButton } from '../../ui/IconButton.js';
import { openSheet } from '../mapSlice.js';

/** Opens the Layers sheet of the main map, above any sheet that is open. */
export function LayersButton() {
  const dispatch = useDispatch();
  return (
    <IconButton
      variant="map"
      icon="layers-outline"
      label="Layers"
      onPress={() => dispatch(openSheet({ name: 'layers' }))}
    />
  );
}
