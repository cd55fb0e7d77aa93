import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../ui/runtimeContext.js';
import { colors, radii } from '../../ui/theme.js';

/** Marks the position of an elevation profile's cursor; draws nothing for a null `position`. */
export function CursorMarker({ position, color }) {
  const { MapMarker } = useRuntime().platform;
  if (!position) return null;
  return (
    <MapMarker position={position}>
      <View testID="profile-cursor" style={[styles.cursor, { borderColor: color }]} />
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  cursor: {
    width: 18,
    height: 18,
    borderWidth: 4,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
