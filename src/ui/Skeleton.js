import { View } from 'react-native';
import { colors, radii } from './theme.js';

/** A placeholder block in the shape of content that is loading. */
export function Skeleton({ height, width, style }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ height, width, borderRadius: radii.button, backgroundColor: colors.border }, style]}
    />
  );
}
