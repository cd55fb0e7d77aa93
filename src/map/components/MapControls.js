import { ScrollView, StyleSheet, View } from 'react-native';
import { Slot } from '../../ui/Slot.js';
import { spacing } from '../../ui/theme.js';
import { MapAttribution } from '../catalog/MapAttribution.js';
import { BlockedLocationBanner } from '../location/BlockedLocationBanner.js';
import { CompassButton } from './CompassButton.js';
import { LocateButton } from './LocateButton.js';
import { ScaleBar } from './ScaleBar.js';

// Below this height the button column would reach the locate button.
const MIN_HEIGHT_FOR_COMPASS = 300;

/** Everything that floats over the main map. `sheet` is the open entry of `mapSheets`, if any. */
export function MapControls({ sheet, hasPanel, height }) {
  return (
    <>
      <View style={styles.column}>
        <Slot name="mapAlerts" />
        {sheet ? (
          sheet.Controls && <sheet.Controls />
        ) : (
          <>
            {!hasPanel && <Slot name="mapHeader" />}
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.chips}
              contentContainerStyle={styles.chipContent}
            >
              <Slot name="mapChips" hasPanel={hasPanel} />
            </ScrollView>
            <BlockedLocationBanner />
            <View style={styles.topRow}>
              <View style={[styles.column, styles.banners]}>
                <Slot name="mapBanners" />
              </View>
              <View style={styles.column}>
                <Slot name="mapButtons" />
                {height >= MIN_HEIGHT_FOR_COMPASS && <CompassButton />}
              </View>
            </View>
          </>
        )}
      </View>
      <View style={styles.column}>
        {!sheet && <Slot name="mapFooter" />}
        <View style={styles.bottomRow}>
          <View style={styles.credits}>
            <ScaleBar />
            <MapAttribution />
          </View>
          {!sheet && <Slot name="mapAction" />}
          <View style={styles.locate}>{!sheet && <LocateButton />}</View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  chips: { flexGrow: 0, marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
  chipContent: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  topRow: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  banners: { flex: 1 },
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  credits: { flex: 1, gap: spacing.xs, alignItems: 'flex-start', pointerEvents: 'box-none' },
  locate: { flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
});
