import { useSelector } from 'react-redux';
import { colors } from '../../../ui/theme.js';
import { selectTopSheet } from '../../mapSlice.js';
import { PinMarker } from '../../waypoints/components/PinMarker.js';

export function PlaceMarker() {
  const sheet = useSelector(selectTopSheet);
  return (
    sheet?.name === 'place' && <PinMarker position={sheet.params.place} color={colors.primary} />
  );
}
