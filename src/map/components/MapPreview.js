import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../ui/theme.js';
import { MapAttribution } from '../catalog/MapAttribution.js';
import { MapCanvas } from './MapCanvas.js';

/** A small map in a card, with its attribution. Other props go to MapCanvas. */
export function MapPreview({ height, isInteractive = false, ...props }) {
  return (
    <View style={[styles.preview, { height }]}>
      <MapCanvas isEmbedded isInteractive={isInteractive} {...props} />
      <View style={styles.attribution}>
        <MapAttribution />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: radii.card },
  attribution: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
