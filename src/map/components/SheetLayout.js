import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutStyles } from '../../ui/Row.js';
import { spacing } from '../../ui/theme.js';
import { MapStatusBar } from '../catalog/MapStatusBar.js';
import { SheetTopContext } from './MapSheet.js';

/**
 * A full-screen map under a MapSheet. `renderMap({ topPadding, bottomPadding })` returns a
 * MapCanvas; `renderControls({ height })` fills the area between the status bar and the sheet.
 */
export function SheetLayout({ renderMap, renderControls, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  const [sheetTop, setSheetTop] = useState(null);
  const sheetHeight =
    sheetTop === null ? 0 : Math.max(0, Math.round(height - insets.top - sheetTop));
  const top = insets.top + spacing.sm;
  const bottom = sheetHeight + spacing.md;

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0) setHeight(layout.height);
  }

  return (
    <View style={layoutStyles.fill} onLayout={handleLayout}>
      {isFocused && <MapStatusBar />}
      {renderMap({ topPadding: insets.top, bottomPadding: sheetHeight })}
      <View style={[styles.controls, { top, bottom }]}>
        {renderControls({ height: height - top - bottom })}
      </View>
      <SheetTopContext value={setSheetTop}>{children}</SheetTopContext>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
