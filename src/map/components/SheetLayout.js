import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedCallback } from 'use-debounce';
import { layoutStyles } from '../../ui/Row.js';
import { spacing } from '../../ui/theme.js';
import { MapStatusBar } from '../catalog/MapStatusBar.js';
import { NO_SHEET_TOP, SheetTopContext } from './MapSheet.js';

const SETTLE_DELAY_MS = 80;
const BOTTOM_GAP = spacing.md;

/** Returns the value of `sheetTop` once it has stopped changing. */
function useRestingTop(sheetTop) {
  const [restingTop, setRestingTop] = useState(NO_SHEET_TOP);
  const debouncedSetTop = useDebouncedCallback(setRestingTop, SETTLE_DELAY_MS);
  const reportTop = (top) => debouncedSetTop(top);
  useAnimatedReaction(
    () => Math.round(sheetTop.get()),
    (top, previousTop) => {
      if (top !== previousTop) scheduleOnRN(reportTop, top);
    },
  );
  return restingTop;
}

/**
 * A full-screen map under a MapSheet. `renderMap({ topPadding, bottomPadding })` returns a
 * MapCanvas; `controls` fills the area between the status bar and the sheet.
 * Controls follow the sheet frame by frame, and the camera follows once it rests.
 */
export function SheetLayout({ renderMap, controls, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  const sheetTop = useSharedValue(NO_SHEET_TOP);
  const sheetHeight = Math.max(0, height - useRestingTop(sheetTop));
  const top = insets.top + spacing.sm;
  const controlsStyle = useAnimatedStyle(() => ({
    bottom: Math.max(0, height - sheetTop.get()) + BOTTOM_GAP,
  }));

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0) setHeight(layout.height);
  }

  return (
    <View style={layoutStyles.fill} onLayout={handleLayout}>
      {isFocused && <MapStatusBar />}
      {renderMap({ topPadding: insets.top, bottomPadding: sheetHeight })}
      <Animated.View pointerEvents="box-none" style={[styles.controls, { top }, controlsStyle]}>
        {controls}
      </Animated.View>
      <SheetTopContext value={sheetTop}>{children}</SheetTopContext>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    justifyContent: 'space-between',
  },
});
