import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../ui/theme.js';
import { Landscape } from './Landscape.js';

const MIN_VISIBLE_HEIGHT = 96;

/** Takes only the height that a form leaves free, so it gives way to the keyboard. */
export function LandscapeBanner() {
  const [height, setHeight] = useState(0);
  return (
    <View
      style={styles.banner}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height >= MIN_VISIBLE_HEIGHT && <Landscape alignment="xMidYMid" />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1, maxHeight: 340, overflow: 'hidden', borderRadius: radii.card },
});
