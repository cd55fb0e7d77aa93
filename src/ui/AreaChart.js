import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { LineChart } from 'react-native-gifted-charts';
import { AppText } from './AppText.js';
import { colors, radii, spacing } from './theme.js';

// Room for the stroke above the maximum, which the library draws 1 point above `yAxisExtraHeight`.
const TOP_PADDING = 10;
const TOOLTIP_WIDTH = 168;

const Area = memo(function Area({ values, minValue, maxValue, width, height, color }) {
  return (
    <View aria-hidden style={styles.area}>
      <LineChart
        areaChart
        data={values.map((value) => ({ value: value - minValue }))}
        maxValue={maxValue - minValue}
        width={width}
        height={height}
        spacing={width / (values.length - 1)}
        initialSpacing={0}
        endSpacing={0}
        color={color}
        thickness={2}
        startFillColor={color}
        endFillColor={color}
        startOpacity={0.38}
        endOpacity={0.02}
        yAxisExtraHeight={TOP_PADDING + 1}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideYAxisText
        hideRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
});

function Cursor({ x, y, width, color, label }) {
  const tooltipLeft = Math.min(width - TOOLTIP_WIDTH, Math.max(0, x - TOOLTIP_WIDTH / 2));
  return (
    <>
      <View style={[styles.cursorLine, { left: x }]} />
      <View style={[styles.cursorDot, { left: x, top: y, borderColor: color }]} />
      <View style={[styles.tooltipBox, { left: tooltipLeft }]}>
        <AppText variant="caption" color={colors.text} numberOfLines={1} style={styles.tooltip}>
          {label}
        </AppText>
      </View>
    </>
  );
}

/**
 * A filled line through two or more evenly spaced `values`. With `formatCursor(index)`, dragging
 * shows a cursor and calls `onCursorChange(index)`. `renderOverlay({ getX, getY, width })` draws
 * annotations; `getX` takes a fractional index and `getY` a value.
 */
export function AreaChart({
  label,
  values,
  minValue,
  maxValue,
  height,
  color,
  formatCursor,
  onCursorChange,
  renderOverlay,
}) {
  const [width, setWidth] = useState(0);
  const [cursorIndex, setCursorIndex] = useState(null);
  const lastIndex = values.length - 1;
  const getX = (index) => (index / lastIndex) * width;
  const getY = (value) => height * (1 - (value - minValue) / (maxValue - minValue));

  function moveCursor({ x }) {
    const index = Math.min(lastIndex, Math.max(0, Math.round((x / width) * lastIndex)));
    setCursorIndex(index);
    onCursorChange?.(index);
  }

  const dragGesture = Gesture.Pan()
    .enabled(Boolean(formatCursor))
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onBegin(moveCursor)
    .onUpdate(moveCursor);

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <View style={styles.drawing}>
            <Area {...{ values, minValue, maxValue, width, height, color }} />
            {renderOverlay?.({ getX, getY, width })}
            {cursorIndex !== null && cursorIndex <= lastIndex && (
              <Cursor
                x={getX(cursorIndex)}
                y={getY(values[cursorIndex])}
                width={width}
                color={color}
                label={formatCursor(cursorIndex)}
              />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, pointerEvents: 'none' },
  area: {
    position: 'absolute',
    top: -TOP_PADDING,
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
  },
  cursorLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.mutedText,
  },
  cursorDot: {
    position: 'absolute',
    width: 14,
    height: 14,
    margin: -7,
    borderWidth: 3,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  tooltipBox: {
    position: 'absolute',
    top: -spacing.md,
    width: TOOLTIP_WIDTH,
    alignItems: 'center',
  },
  tooltip: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.raised,
  },
});
