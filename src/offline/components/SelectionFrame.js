import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes } from '../../ui/theme.js';

const HANDLE_SIZE = 20;
// The direction of each corner from the centre.
const CORNERS = [
  { label: 'Top left corner', x: -1, y: -1 },
  { label: 'Top right corner', x: 1, y: -1 },
  { label: 'Bottom left corner', x: -1, y: 1 },
  { label: 'Bottom right corner', x: 1, y: 1 },
];

function CornerHandle({ corner, frame, viewport, onResize }) {
  const dragStartRef = useRef(null);

  function startDrag({ nativeEvent: { pageX, pageY } }) {
    dragStartRef.current = { pageX, pageY, ...frame };
  }

  // The frame stays centred, so its size changes by twice the distance dragged.
  function continueDrag({ nativeEvent: { pageX, pageY } }) {
    const start = dragStartRef.current;
    onResize({
      width: start.width + 2 * corner.x * (pageX - start.pageX),
      height: start.height + 2 * corner.y * (pageY - start.pageY),
    });
  }

  const left = (viewport.width + corner.x * frame.width - sizes.touchTarget) / 2;
  const top = (viewport.height + corner.y * frame.height - sizes.touchTarget) / 2;
  return (
    <View
      aria-label={corner.label}
      style={[styles.target, { left, top }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
    >
      <View style={styles.handle} />
    </View>
  );
}

/** Dims a map of size `viewport` outside a centred `frame`, whose corners can be dragged. */
export function SelectionFrame({ frame, viewport, onResize }) {
  const horizontalInset = (viewport.width - frame.width) / 2;
  const verticalInset = (viewport.height - frame.height) / 2;
  const maskStyle = {
    borderLeftWidth: horizontalInset,
    borderRightWidth: horizontalInset,
    borderTopWidth: verticalInset,
    borderBottomWidth: verticalInset,
  };
  return (
    <>
      <View style={[styles.mask, maskStyle]}>
        <View style={styles.outline} />
      </View>
      {CORNERS.map((corner) => (
        <CornerHandle
          key={corner.label}
          corner={corner}
          frame={frame}
          viewport={viewport}
          onResize={onResize}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mask: { ...StyleSheet.absoluteFill, borderColor: colors.scrim, pointerEvents: 'none' },
  outline: { flex: 1, borderWidth: 2, borderColor: colors.text },
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
});
