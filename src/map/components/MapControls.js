import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Slot } from '../../ui/Slot.js';
import { sizes, spacing } from '../../ui/theme.js';
import { MapAttribution } from '../catalog/MapAttribution.js';
import { BlockedLocationBanner } from '../location/BlockedLocationBanner.js';
import { LocationOffer } from '../location/LocationOffer.js';
import { CompassButton } from './CompassButton.js';
import { LocateButton } from './LocateButton.js';
import { ScaleBar } from './ScaleBar.js';

// The compass is the third button of its column at most.
const MIN_HEIGHT_FOR_COMPASS = 3 * sizes.mapButton + 2 * spacing.sm;

function ChipRow({ hasPanel }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.chips, !hasPanel && styles.fullWidthChips]}
      contentContainerStyle={styles.chipContent}
    >
      <Slot name="mapChips" hasPanel={hasPanel} />
    </ScrollView>
  );
}

function BottomRow({ action, button }) {
  return (
    <View style={styles.bottomRow}>
      <View style={styles.credits}>
        <ScaleBar />
        <MapAttribution />
      </View>
      {action}
      <View style={styles.locate}>{button}</View>
    </View>
  );
}

/** The controls over the main map while `sheet`, an entry of `mapSheets`, is open. */
export function SheetControls({ sheet }) {
  return (
    <>
      <View style={styles.column}>
        <Slot name="mapAlerts" />
        {sheet.Controls && <sheet.Controls />}
      </View>
      <BottomRow />
    </>
  );
}

/**
 * The controls over the main map while no sheet is open. A panel leaves little height, so the chips
 * and the footer then move beside the button column.
 */
export function MapControls({ hasPanel, onFooterHeightChange }) {
  const [middleHeight, setMiddleHeight] = useState(Infinity);
  const footer = (
    <View
      style={styles.column}
      onLayout={(event) => onFooterHeightChange(event.nativeEvent.layout.height)}
    >
      <Slot name="mapFooter" />
    </View>
  );
  return (
    <View style={[styles.column, styles.fill]}>
      <Slot name="mapAlerts" />
      {!hasPanel && <Slot name="mapHeader" />}
      {!hasPanel && <ChipRow hasPanel={false} />}
      <BlockedLocationBanner />
      <LocationOffer />
      <View
        style={styles.middle}
        onLayout={(event) => setMiddleHeight(event.nativeEvent.layout.height)}
      >
        <View style={[styles.column, styles.fill]}>
          {hasPanel && <ChipRow hasPanel />}
          <View style={[styles.column, styles.fill]}>
            <Slot name="mapBanners" />
          </View>
          {hasPanel && footer}
        </View>
        <View style={styles.column}>
          <Slot name="mapButtons" />
          {middleHeight >= MIN_HEIGHT_FOR_COMPASS && <CompassButton />}
        </View>
      </View>
      {!hasPanel && footer}
      <BottomRow action={<Slot name="mapAction" />} button={<LocateButton />} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  // The negative margins give the chips' shadows room inside the scroll view.
  chips: {
    flexGrow: 0,
    flexShrink: 0,
    marginLeft: -spacing.md,
    marginRight: -spacing.xs,
    marginVertical: -spacing.xs,
  },
  fullWidthChips: { marginRight: -spacing.md, marginVertical: -spacing.sm },
  chipContent: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  middle: { flex: 1, flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  credits: { flex: 1, gap: spacing.xs, alignItems: 'flex-start', pointerEvents: 'box-none' },
  locate: { flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
});
