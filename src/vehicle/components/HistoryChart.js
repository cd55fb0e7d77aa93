import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../ui/theme.js';
import { useReadingHistory } from '../hooks/useReading.js';
import { READINGS } from '../readings.js';
import { createHistoryPaths } from './createHistoryPaths.js';

const HEIGHT = 36;

/** A reading's last 10 minutes on a time axis; unlike AreaChart, it shows interruptions as gaps. */
export const HistoryChart = memo(function HistoryChart({ readingKey, isLive }) {
  const history = useReadingHistory(readingKey);
  const [width, setWidth] = useState(0);
  const { minRange } = READINGS[readingKey];
  const color = isLive ? colors.primaryText : colors.completedLine;
  const gradientId = `history-${readingKey}`;
  const paths =
    history.length > 1 && createHistoryPaths(history, { width, height: HEIGHT, minRange });
  return (
    <View
      aria-hidden
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {paths ? (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.38} />
              <Stop offset="1" stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={paths.area} fill={`url(#${gradientId})`} />
          <Path d={paths.line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      ) : (
        <View style={styles.baseline} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { height: HEIGHT, justifyContent: 'center' },
  baseline: { height: 2, backgroundColor: colors.raised },
});
